import type { ServerEvents } from "@outlend/shared/contracts/socket";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useRef } from "react";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { useServices } from "@/services/services";
import { useMarkNotificationsRead } from "./useMarkNotificationsRead";
import { useServerPush } from "./useServerPush";

/** Shows the notifications that arrive while the app is open, and keeps the inbox fresh. */
export function useLiveNotifications(): void {
  const { notifications, crashReports } = useServices();
  const queryClient = useQueryClient();
  const markRead = useMarkNotificationsRead();
  const serverPushes = useServerPush();
  const openScreen = usePathname();
  // A push that is retried comes over the socket again.
  const seenIds = useRef(new Set<string>());

  function refreshInbox(): void {
    queryClient.invalidateQueries({ queryKey: ["notifications"] });
  }

  async function show({ title, body, data }: ServerEvents["notification:new"]): Promise<void> {
    const { id, topic, link } = data;
    if (!id || !link || seenIds.current.has(id)) return;
    seenIds.current.add(id);

    // The socket can outlast the app's move to the background.
    const inFront = focusManager.isFocused();
    if (inFront && link === openScreen) return markRead.mutate({ id });

    const shownAsPush = serverPushes && !inFront;
    const scheduledOnPhone = !serverPushes && topic === "reminders";
    if (shownAsPush || scheduledOnPhone) return;
    if ((await notifications.permission()) === "granted") {
      await notifications.show({ id, title, body, link });
    }
  }

  useSocketEvent("connected", refreshInbox);
  useSocketEvent("notification:new", (notification) => {
    refreshInbox();
    show(notification).catch(crashReports.report);
  });
}
