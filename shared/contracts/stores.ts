import { z } from "zod";
import { campusSchema } from "./campuses";
import { idParams, idSchema, pageOf, pageQuery, timestampSchema, typedText } from "./common";
import type { Endpoints } from "./endpoint";
import { itemSummarySchema, originQuery } from "./items";
import { publicUserSchema } from "./users";

export const MAX_FRIEND_OWNERS = 50;

export const storeDetailsSchema = z.object({
  // Counted as PostgreSQL counts, where an emoji is one character.
  name: typedText(40).refine((name) => [...name].length >= 3, "Use at least 3 characters."),
  bio: typedText(300).default(""),
  campusId: z.string("Choose your school or campus.").pipe(idSchema),
});
export type StoreDetails = z.output<typeof storeDetailsSchema>;

const SHARE_RANGE = "Use a whole number from 0 to 100.";

export const friendDetailsSchema = z.object({
  label: typedText(40).min(1, "Enter your friend's name."),
  payoutSharePct: z.int(SHARE_RANGE).min(0, SHARE_RANGE).max(100, SHARE_RANGE),
});
export type FriendDetails = z.output<typeof friendDetailsSchema>;

export const friendOwnerSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  label: z.string(),
  payoutSharePct: z.int(),
});
export type FriendOwner = z.infer<typeof friendOwnerSchema>;

const storeSchema = z.object({
  id: idSchema,
  ownerUserId: idSchema,
  name: z.string(),
  bio: z.string(),
  campusId: idSchema,
  campus: campusSchema,
  createdAt: timestampSchema,
});

export const ownStoreSchema = storeSchema.extend({
  friends: z.array(friendOwnerSchema),
  itemCounts: z.object({ live: z.int(), draft: z.int(), paused: z.int() }),
});
export type OwnStore = z.infer<typeof ownStoreSchema>;

/** A store as a borrower sees it, with no word of its friend owners. */
export const publicStoreSchema = storeSchema.extend({
  lister: publicUserSchema,
  itemCount: z.int(),
});
export type PublicStore = z.infer<typeof publicStoreSchema>;

export const storeEndpoints = {
  mine: {
    method: "get",
    path: "/me/store",
    summary: "Read your store, which is null until you set one up",
    response: ownStoreSchema.nullable(),
  },
  save: {
    method: "put",
    path: "/me/store",
    summary: "Set up or edit your store",
    body: storeDetailsSchema,
    response: ownStoreSchema,
  },
  get: {
    method: "get",
    path: "/stores/:id",
    summary: "Read a store",
    params: idParams,
    response: publicStoreSchema,
  },
  items: {
    method: "get",
    path: "/stores/:id/items",
    summary: "List a store's live items, newest first",
    params: idParams,
    query: pageQuery.extend(originQuery.shape),
    response: pageOf(itemSummarySchema),
  },
} as const satisfies Endpoints;

export const friendEndpoints = {
  add: {
    method: "post",
    path: "/me/store/friends",
    summary: "Add a friend owner",
    body: friendDetailsSchema,
    response: friendOwnerSchema,
    status: 201,
  },
  update: {
    method: "put",
    path: "/me/store/friends/:id",
    summary: "Change a friend owner's label, or their share of future bookings",
    params: idParams,
    body: friendDetailsSchema,
    response: friendOwnerSchema,
  },
  remove: {
    method: "delete",
    path: "/me/store/friends/:id",
    summary: "Remove a friend owner; one with history is archived",
    params: idParams,
  },
} as const satisfies Endpoints;
