import { sendMessage } from "../../src/models/messages/sendMessage";
import { askAboutItem } from "../../src/models/messages/startConversation";
import { aLister, anItem } from "./items";
import { aStudent } from "./students";

/** A conversation with no messages yet. Its `lister`, `borrower` and `item` are made unless given. */
export async function aConversation(context, given = {}) {
  const lister = given.lister ?? (await aLister(context, { displayName: "Zoe Kim" }));
  const borrower = given.borrower ?? (await aStudent(context));
  const item = given.item ?? (await anItem(context, lister));
  const { id } = await askAboutItem(context, borrower.id, item.id);
  return { id, lister, borrower, item };
}

export function aMessage(context, conversation, sender, overrides = {}) {
  return sendMessage(context, sender.id, {
    conversationId: conversation.id,
    body: "Does it run true to size?",
    ...overrides,
  });
}

/** Both have written once, so the first-contact limits are over. */
export async function anAnsweredConversation(context, given = {}) {
  const conversation = await aConversation(context, given);
  await aMessage(context, conversation, conversation.borrower);
  const reply = await aMessage(context, conversation, conversation.lister, { body: "It does." });
  return { ...conversation, reply };
}
