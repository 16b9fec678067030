import type { InboxEntry } from "@outlend/shared/contracts/notifications";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { IconCircle } from "@/components/bases/IconCircle";
import { Text } from "@/components/bases/Text";
import { NOTIFICATION_TOPICS } from "@/content/notificationTopics";
import { formatAgo } from "@/format/dates";

export function NotificationCard({
  entry,
  onPress,
}: {
  entry: InboxEntry;
  onPress(): void;
}): ReactNode {
  const { topic, title, body, read, createdAt } = entry;
  const ago = formatAgo(createdAt);
  return (
    <Pressable
      role="button"
      aria-label={`${read ? "" : "Unread. "}${title}. ${body} ${ago}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Card className="flex-row items-start">
        <IconCircle icon={NOTIFICATION_TOPICS[topic].icon} tone={read ? "neutral" : "brand"} />
        <View className="flex-1 gap-0.5">
          <Text className={read ? "font-medium" : "font-semibold"}>{title}</Text>
          <Text variant="detail" className={read ? "text-muted" : "text-ink"}>
            {body}
          </Text>
          <Text variant="caption">{ago}</Text>
        </View>
        {!read && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-unread" />}
      </Card>
    </Pressable>
  );
}
