import type { Conversation } from "@outlend/shared/contracts/messages";

/** A borrower is writing to a store, and a lister to a person. */
export function conversationName({ role, closed, storeName, other }: Conversation): string {
  return role === "borrower" && closed !== "deleted" ? storeName : other.name;
}
