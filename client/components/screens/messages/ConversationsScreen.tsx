import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { Screen } from "@/components/bases/Screen";
import { NotificationBell } from "@/components/header/NotificationBell";
import { TabHeader } from "@/components/header/TabHeader";
import { useAccount } from "@/hooks/auth/useAccount";
import { useConversations } from "@/hooks/messages/useConversations";
import { ConversationRow } from "./ConversationRow";

function NoConversations(): ReactNode {
  if (useAccount().verification !== "verified") {
    return (
      <NextStep
        icon="shield-checkmark-outline"
        tone="safety"
        title="Verify to start chatting"
        message="Everyone who sends a message here has had their photo matched."
      >
        <Button label="Verify identity" onPress={() => router.push("/verify?next=/messages")} />
      </NextStep>
    );
  }
  return (
    <NextStep
      icon="chatbubbles-outline"
      title="No messages yet"
      message="Tap Message on any outfit to ask about the fit, the dates or where to meet."
    >
      <Button label="Browse outfits" onPress={() => router.navigate("/")} />
    </NextStep>
  );
}

export function ConversationsScreen(): ReactNode {
  const conversations = useConversations();
  return (
    <Screen header={<TabHeader title="Messages" actions={<NotificationBell />} />}>
      <PagedList
        query={conversations}
        empty={<NoConversations />}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
      />
    </Screen>
  );
}
