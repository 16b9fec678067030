import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/bases/IconButton";
import { Screen } from "@/components/bases/Screen";
import { BackHeader } from "@/components/header/BackHeader";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { useConversation } from "@/hooks/messages/useConversation";
import { ClosedNotice } from "./ClosedNotice";
import { Composer } from "./Composer";
import { conversationName } from "./conversationName";
import { MessageList } from "./MessageList";
import { PinnedCard } from "./PinnedCard";
import { ThreadNotLoaded } from "./ThreadNotLoaded";

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  const { bottom } = useSafeAreaInsets();
  const [safety, setSafety] = useState<{ open: boolean; messageId?: string }>({ open: false });

  const conversation = query.data;
  if (!conversation) {
    return (
      <Screen header={<BackHeader title="Chat" />}>
        <ThreadNotLoaded query={query} />
      </Screen>
    );
  }

  const header = (
    <BackHeader
      title={conversationName(conversation)}
      actions={
        <IconButton
          icon="shield-outline"
          label="Report or block"
          onPress={() => setSafety({ open: true })}
        />
      }
    >
      <PinnedCard conversation={conversation} />
    </BackHeader>
  );

  return (
    // The keyboard covers the home bar, so the room kept for that slides under it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen header={header}>
        <MessageList
          conversation={conversation}
          onReport={(messageId) => setSafety({ open: true, messageId })}
        />
        <View className="border-t border-line bg-surface" style={{ paddingBottom: bottom }}>
          {conversation.closed ? (
            <ClosedNotice reason={conversation.closed} name={conversation.other.name} />
          ) : (
            <Composer conversation={conversation} />
          )}
        </View>
        <SafetySheet
          open={safety.open}
          person={conversation.other}
          about={safety.messageId ? { kind: "message", id: safety.messageId } : undefined}
          onClose={() => setSafety({ ...safety, open: false })}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}
