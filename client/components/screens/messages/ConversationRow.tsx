import type { Conversation } from "@outlend/shared/contracts/messages";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { CountBadge } from "@/components/bases/CountBadge";
import { Text } from "@/components/bases/Text";
import { formatAgo } from "@/format/dates";
import { useUnsentStore } from "@/stores/unsentMessages";
import { conversationName } from "./conversationName";
import { OutfitThumb } from "./OutfitThumb";

function lastWords({ lastMessage, other }: Conversation): string {
  if (!lastMessage) return "No messages";
  if (lastMessage.hidden) return "Message removed";
  const words = lastMessage.body || "Sent a photo";
  return lastMessage.senderId === other.id ? words : `You: ${words}`;
}

/** What is waiting on the user comes before what was last said. */
function usePreview(conversation: Conversation): string {
  const { id, unreadCount } = conversation;
  return useUnsentStore(({ drafts, outbox }) => {
    if (unreadCount > 0) return lastWords(conversation);
    const refused = outbox.find((unsent) => unsent.conversationId === id && unsent.refusal);
    if (refused) return `Not sent: ${refused.body || "Photo"}`;
    const draft = drafts[id];
    return draft ? `Draft: ${draft.text || "Photo"}` : lastWords(conversation);
  });
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, item, other, unreadCount, lastMessageAt } = conversation;
  const name = conversationName(conversation);
  // Notifications and bookings name the person, so a store's row does too.
  const subject = name === other.name ? item.title : `${other.name} · ${item.title}`;
  const preview = usePreview(conversation).replace(/\s+/g, " ");
  const when = lastMessageAt && formatAgo(lastMessageAt);
  const unread = unreadCount > 0;
  const spoken = [name, item.title, unread && `${unreadCount} unread`, preview, when];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      className="active:opacity-70"
      onPress={() => router.push(`/conversation/${id}`)}
    >
      <Card className="flex-row items-center">
        <OutfitThumb url={item.coverUrl} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text numberOfLines={1} className="flex-1 font-semibold">
              {name}
            </Text>
            <Text variant="caption">{when}</Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {subject}
          </Text>
          <View className="mt-0.5 flex-row items-center gap-2">
            <Text
              variant="detail"
              numberOfLines={1}
              className={unread ? "flex-1 font-semibold text-ink" : "flex-1"}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
