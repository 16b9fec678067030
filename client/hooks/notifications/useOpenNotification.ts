import { idSchema } from "@outlend/shared/contracts/common";
import { router } from "expo-router";
import { z } from "zod";
import { appLinkSchema } from "@/hooks/app/appLink";
import { useMarkNotificationsRead } from "./useMarkNotificationsRead";

/** A reminder made on the phone has no inbox id. */
const targetSchema = z.object({ link: appLinkSchema, id: idSchema.optional() });

/** Opens what an inbox entry or a tapped notification is about, and marks it as read. */
export function useOpenNotification(): (data: unknown) => void {
  const markRead = useMarkNotificationsRead();
  return (data) => {
    const target = targetSchema.safeParse(data).data;
    if (!target) return;
    if (target.id) markRead.mutate({ id: target.id });
    router.navigate(target.link);
  };
}
