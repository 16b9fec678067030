import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/bases/Screen";
import { BackHeader } from "@/components/header/BackHeader";
import {
  useOpenedConversation,
  type ConversationSubject,
} from "@/hooks/messages/useOpenedConversation";
import { ThreadNotLoaded } from "./ThreadNotLoaded";

/** Finds the conversation about the link's item or booking, then gives its place to the thread. */
export function OpenConversationScreen(): ReactNode {
  const opened = useOpenedConversation(useLocalSearchParams<ConversationSubject>());
  if (opened.data) return <Redirect href={`/conversation/${opened.data}`} />;
  return (
    <Screen header={<BackHeader title="Chat" />}>
      <ThreadNotLoaded query={opened} />
    </Screen>
  );
}
