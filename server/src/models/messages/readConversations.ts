import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { Conversation } from "@outlend/shared/contracts/messages";
import { sql, type InferResult } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { notFound } from "../../refusal";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";
import { listedPhoto, privatePhoto } from "../photos/photoLinks";
import { MESSAGE_COLUMNS, toMessage } from "./messageRows";
import * as participant from "./participantSql";

function selectConversations({ db }: Context, userId: string) {
  return db
    .selectFrom("conversations")
    .innerJoin("items", "items.id", "conversations.itemId")
    .innerJoin("stores", "stores.id", "items.storeId")
    .innerJoin("campuses", "campuses.id", "items.campusId")
    .select(["conversations.id", "conversations.itemId", "conversations.lastMessageAt"])
    .select(["conversations.borrowerId", "conversations.listerId", "stores.name as storeName"])
    .select(["items.title", "items.photoIds", "items.status", "items.hiddenAt"])
    .select(["items.pricePerDayMinor", "items.currency"])
    .select(["campuses.shortName", "campuses.kind", "campuses.locality"])
    .select((eb) => [
      publicUserJson(participant.otherId(userId)).as("other"),
      participant.unreadCount(userId).as("unreadCount"),
      participant.otherReadPosition(userId).as("otherReadPosition"),
      participant.firstMessagesLeft(userId).as("firstMessagesLeft"),
      participant.closedReason(userId).as("closed"),
      jsonObjectFrom(
        eb
          .selectFrom("messages")
          .select(MESSAGE_COLUMNS)
          .whereRef("messages.conversationId", "=", "conversations.id")
          .orderBy("position", "desc")
          .limit(1),
      ).as("lastMessage"),
      jsonObjectFrom(
        eb
          .selectFrom("bookings")
          .select(["bookings.id", "state", "startDate", "endDate", "meetingPlace"])
          .select(["itemTitle", "itemPhotoIds"])
          .whereRef("bookings.itemId", "=", "conversations.itemId")
          .whereRef("bookings.borrowerId", "=", "conversations.borrowerId")
          .orderBy(sql`state in ('declined', 'cancelled', 'completed')`)
          .orderBy("bookings.createdAt", "desc")
          .limit(1),
      ).as("booking"),
    ]);
}

type Row = InferResult<ReturnType<typeof selectConversations>>[number];

/** A booking shows the item as agreed. Otherwise it shows only as far as it is published. */
function titleAndCover(context: Context, row: Row): { title: string; coverUrl: string | null } {
  if (row.booking) {
    const [photoId] = row.booking.itemPhotoIds;
    const coverUrl = photoId ? privatePhoto(context, photoId).gridUrl : null;
    return { title: row.booking.itemTitle, coverUrl };
  }
  const [photoId] = row.photoIds;
  const published = (row.status === "live" || row.status === "paused") && !row.hiddenAt;
  return published && photoId
    ? { title: row.title, coverUrl: listedPhoto(photoId).gridUrl }
    : { title: "Removed outfit", coverUrl: null };
}

function toConversation(context: Context, userId: string, row: Row): Conversation {
  const { booking } = row;
  return {
    id: row.id,
    itemId: row.itemId,
    participantIds: [row.borrowerId, row.listerId],
    role: row.borrowerId === userId ? "borrower" : "lister",
    other: toPublicUser(row.other),
    storeName: row.storeName,
    item: {
      ...titleAndCover(context, row),
      pricePerDayMinor: row.pricePerDayMinor,
      currency: row.currency,
      live: row.status === "live",
      campus: { shortName: row.shortName, kind: row.kind, locality: row.locality },
    },
    booking: booking && {
      id: booking.id,
      state: booking.state,
      startDate: booking.startDate,
      endDate: booking.endDate,
      meetingPlace: booking.meetingPlace,
    },
    lastMessage: row.lastMessage && toMessage(context, row.lastMessage),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
    unreadCount: row.unreadCount,
    otherReadPosition: row.otherReadPosition,
    firstMessagesLeft: row.firstMessagesLeft,
    closed: row.closed,
  };
}

export async function getConversation(
  context: Context,
  userId: string,
  id: string,
): Promise<Conversation> {
  const row = await selectConversations(context, userId)
    .where("conversations.id", "=", id)
    .where(participant.takesPart(userId))
    .executeTakeFirstOrThrow(() => notFound("conversation"));
  return toConversation(context, userId, row);
}

export async function listConversations(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Conversation>> {
  const listed = selectConversations(context, userId).where(participant.listedFor(userId));
  return toPage(
    await readNewestFirst(listed, ["conversations.lastMessageAt", "conversations.id"], page),
    page.limit,
    (row) => [row.lastMessageAt, row.id],
    (row) => toConversation(context, userId, row),
  );
}
