import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSignOut } from "./signIn";

/** What is in a conversation's composer. The photo is a file on the phone. */
export interface MessageDraft {
  text: string;
  photo: string | null;
}

export const EMPTY_DRAFT: MessageDraft = { text: "", photo: null };

/** A message that the server hasn't echoed yet. */
export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  body: string;
  photoUrl: string | null;
  /** Why the server refused it. A refused message waits for its writer to try again. */
  refusal?: string;
}

interface UnsentState {
  drafts: Record<string, MessageDraft>;
  outbox: UnsentMessage[];
}

export const useUnsentStore = create<UnsentState>()(
  persist((): UnsentState => ({ drafts: {}, outbox: [] }), {
    name: "outlend.unsent",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useUnsentStore.setState(useUnsentStore.getInitialState()));

export function changeDraft(conversationId: string, change: Partial<MessageDraft>): void {
  useUnsentStore.setState(({ drafts }) => {
    const { [conversationId]: before = EMPTY_DRAFT, ...others } = drafts;
    const draft = { ...before, ...change };
    return { drafts: draft.text || draft.photo ? { ...others, [conversationId]: draft } : others };
  });
}

export function addToOutbox(message: UnsentMessage): void {
  useUnsentStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
}

export function removeFromOutbox(clientId: string): void {
  useUnsentStore.setState(({ outbox }) => ({
    outbox: outbox.filter((message) => message.clientId !== clientId),
  }));
}

export function setRefusal(clientId: string, refusal: string | undefined): void {
  useUnsentStore.setState(({ outbox }) => ({
    outbox: outbox.map((message) =>
      message.clientId === clientId ? { ...message, refusal } : message,
    ),
  }));
}
