import type { Conversation } from "@outlend/shared/contracts/messages";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, FlatList, View } from "react-native";
import { Button } from "@/components/bases/Button";
import { IconButton } from "@/components/bases/IconButton";
import { Notice } from "@/components/bases/Notice";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { useEarlierMessages } from "@/hooks/messages/useEarlierMessages";
import { useMarkRead } from "@/hooks/messages/useMarkRead";
import { useThread } from "@/hooks/messages/useThread";
import { useUnsentStore } from "@/stores/unsentMessages";
import { SentMessage } from "./SentMessage";
import { ThreadNotLoaded } from "./ThreadNotLoaded";
import { threadRows, type ThreadRow } from "./threadRows";
import { UnsentBubble } from "./UnsentBubble";

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_POINTS = 160;

interface Props {
  conversation: Conversation;
  onReport(messageId: string): void;
}

/** Inverted, so that it opens at the latest message and stays there as the keyboard rises. */
export function MessageList({ conversation, onReport }: Props): ReactNode {
  const { id, other, role } = conversation;
  const thread = useThread(id);
  const earlier = useEarlierMessages(id);
  const outbox = useUnsentStore((state) => state.outbox);
  const list = useRef<FlatList<ThreadRow>>(null);
  const [scrolledBack, setScrolledBack] = useState(false);

  const messages = thread.data?.messages;
  const rows = useMemo(
    () => threadRows(conversation, messages ?? [], outbox).reverse(),
    [conversation, messages, outbox],
  );
  useMarkRead(id, messages?.filter(({ senderId }) => senderId === other.id).at(-1)?.position);
  useSocketEvent("message:new", ({ conversationId, senderId, body }) => {
    if (conversationId !== id || senderId !== other.id) return;
    AccessibilityInfo.announceForAccessibility(`${other.name}: ${body || "Photo"}`);
  });

  const lastWritten = outbox.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  if (!thread.data) return <ThreadNotLoaded query={thread} />;

  const { earlierCursor } = thread.data;
  const aboveMessages = earlierCursor ? (
    <Button
      label="Show earlier messages"
      variant="link"
      busy={earlier.isPending}
      onPress={() => earlier.mutate(earlierCursor)}
    />
  ) : (
    <SafetyReminder moment="firstMessage" role={role} />
  );

  return (
    <View className="flex-1">
      {thread.isRefetchError && (
        <Notice
          tone="warning"
          message="Some messages may be missing."
          className="rounded-none px-4 py-0"
          trailing={<Button label="Reload" variant="link" onPress={thread.refetch} />}
        />
      )}
      <FlatList
        ref={list}
        inverted
        data={rows}
        initialNumToRender={20}
        contentContainerStyle={{ flexGrow: 1, justifyContent: "flex-end", padding: 16 }}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_POINTS,
        }}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > FOLLOW_POINTS)}
        onEndReached={() => {
          if (earlierCursor && !earlier.isPending) earlier.mutate(earlierCursor);
        }}
        ListFooterComponent={aboveMessages}
        renderItem={({ item: row }) =>
          "unsent" in row ? (
            <UnsentBubble message={row.unsent} />
          ) : (
            <SentMessage row={row} otherName={other.name} onReport={onReport} />
          )
        }
      />
      {scrolledBack && (
        <IconButton
          icon="arrow-down"
          label="Jump to the latest message"
          className="absolute bottom-3 right-4 border border-line bg-surface"
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </View>
  );
}
