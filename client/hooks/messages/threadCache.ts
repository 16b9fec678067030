import type { Message } from "@outlend/shared/contracts/messages";
import type { QueryClient } from "@tanstack/react-query";

export interface Thread {
  /** In the order sent. */
  messages: Message[];
  /** Null once the first message is here. */
  earlierCursor: string | null;
}

export const threadKey = (conversationId: string): string[] => ["messages", conversationId];

/** A message may come by the socket and by a page, in either order. It is kept once. */
export function mergeMessages(known: Message[], arrived: Message[]): Message[] {
  const byId = new Map([...known, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

/** A thread that hasn't been opened is left to load when it is. */
export function addToThread(client: QueryClient, conversationId: string, arrived: Message[]): void {
  const key = threadKey(conversationId);
  const state = client.getQueryState(key);
  if (!state) return;
  client.setQueryData<Thread>(key, (thread) => ({
    messages: mergeMessages(thread?.messages ?? [], arrived),
    earlierCursor: thread?.earlierCursor ?? null,
  }));
  // Otherwise these few would pass for the whole of a thread that failed to load.
  if (state.status === "error") client.invalidateQueries({ queryKey: key });
}

export function withNewerCopies(messages: Message[], newer: Message[]): Message[] {
  const byId = new Map(newer.map((message) => [message.id, message]));
  return messages.map((message) => byId.get(message.id) ?? message);
}

/** Swaps in newer copies of the messages that are already here. */
export function updateInThread(
  client: QueryClient,
  conversationId: string,
  newer: Message[],
): void {
  client.setQueryData<Thread>(
    threadKey(conversationId),
    (thread) => thread && { ...thread, messages: withNewerCopies(thread.messages, newer) },
  );
}

/** Where to catch up from: a live message may have arrived after some that were missed. */
export function lastBeforeAnyGap(messages: Message[]): Message | undefined {
  return messages.find(({ position }, index) => messages[index + 1]?.position !== position + 1);
}
