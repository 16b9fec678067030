import type { Conversation } from "@outlend/shared/contracts/messages";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { notFound, Refusal } from "../../refusal";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { blockedBetween } from "../safety/blockedBetween";
import { getConversation } from "./readConversations";

export const NEW_CONVERSATIONS: Allowance = {
  name: "new_conversation",
  limit: 60,
  windowMs: HOUR_MS,
  message: "That's a lot of new chats. Try again in an hour.",
};

interface Subject {
  itemId: string;
  borrowerId: string;
  listerId: string;
}

async function insertOrFind({ db, clock }: Context, subject: Subject): Promise<string> {
  const { id } = await db
    .insertInto("conversations")
    .values({ ...subject, createdAt: clock.now() })
    // An update that changes nothing, because "do nothing" returns no row.
    .onConflict((conflict) =>
      conflict.columns(["itemId", "borrowerId"]).doUpdateSet({ listerId: subject.listerId }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function askAboutItem(
  context: Context,
  borrowerId: string,
  itemId: string,
): Promise<Conversation> {
  const item = await context.db
    .selectFrom("items")
    .innerJoin("users", "users.id", "items.listerId")
    .leftJoin("conversations", (join) =>
      join.onRef("conversations.itemId", "=", "items.id").on("borrowerId", "=", borrowerId),
    )
    .select(["items.listerId", "items.status", "users.suspended"])
    .select("conversations.id as conversationId")
    .where("items.id", "=", itemId)
    .where((eb) => eb.not(blockedBetween(borrowerId, eb.ref("items.listerId"))))
    .executeTakeFirst();

  if (item?.conversationId) return getConversation(context, borrowerId, item.conversationId);
  if (item?.status !== "live" || item.suspended) throw notFound("outfit");
  if (item.listerId === borrowerId) throw new Refusal("forbidden", "That's your own outfit.");

  await spendAllowance(context, NEW_CONVERSATIONS, borrowerId);
  const id = await insertOrFind(context, { itemId, borrowerId, listerId: item.listerId });
  return getConversation(context, borrowerId, id);
}

export async function openBookingConversation(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<Conversation> {
  const booking = await context.db
    .selectFrom("bookings")
    .select(["itemId", "borrowerId", "listerId"])
    .where("id", "=", bookingId)
    .where((eb) => eb.or({ borrowerId: userId, listerId: userId }))
    .executeTakeFirstOrThrow(() => notFound("booking"));

  return getConversation(context, userId, await insertOrFind(context, booking));
}
