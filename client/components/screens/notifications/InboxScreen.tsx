import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { IconButton } from "@/components/bases/IconButton";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { Screen } from "@/components/bases/Screen";
import { Text } from "@/components/bases/Text";
import { NotificationCard } from "@/components/cards/NotificationCard";
import { BackHeader } from "@/components/header/BackHeader";
import { useInbox } from "@/hooks/notifications/useInbox";
import { useMarkNotificationsRead } from "@/hooks/notifications/useMarkNotificationsRead";
import { useOpenNotification } from "@/hooks/notifications/useOpenNotification";
import { useUnreadNotifications } from "@/hooks/notifications/useUnreadNotifications";
import { showFailure } from "@/stores/snackbar";

function UnreadBar(): ReactNode {
  const unread = useUnreadNotifications();
  const markRead = useMarkNotificationsRead();
  if (unread === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between pb-1">
      <Text variant="subheading">{unread} unread</Text>
      <Button
        label="Mark all as read"
        variant="link"
        busy={markRead.isPending}
        onPress={() => markRead.mutate("all", { onError: showFailure })}
      />
    </View>
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  const open = useOpenNotification();
  const choices = (
    <IconButton
      icon="options-outline"
      label="Choose notifications"
      onPress={() => router.push("/notification-choices")}
    />
  );
  return (
    <Screen header={<BackHeader title="Notifications" actions={choices} />}>
      <PagedList
        query={inbox}
        ListHeaderComponent={UnreadBar}
        renderItem={({ item }) => <NotificationCard entry={item} onPress={() => open(item)} />}
        empty={
          <NextStep
            icon="notifications-outline"
            title="Nothing new"
            message="Requests, replies and return reminders will show up here."
          >
            <Button label="Browse outfits" onPress={() => router.dismissTo("/")} />
          </NextStep>
        }
      />
    </Screen>
  );
}
