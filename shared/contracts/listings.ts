import { z } from "zod";
import { MAX_DEPOSIT_MINOR, MAX_LISTING_PHOTOS, MAX_PRICE_PER_DAY_MINOR } from "../rules/listings";
import { EVENT_TYPES } from "../rules/lists";
import { priceAsTyped } from "../rules/prices";
import {
  dateRangeSchema,
  idParams,
  idSchema,
  latSchema,
  lngSchema,
  minorSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";
import { colourSchema, eventTypeSchema, itemStatusSchema, sizeSchema } from "./items";

export const listingStatusSchema = itemStatusSchema.exclude(
  ["removed"],
  "Choose draft, live or paused.",
);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

function amountUpTo(maxMinor: number): z.ZodInt {
  return z
    .int("Use a whole number of cents.")
    .min(0, "That can't be below zero.")
    .max(maxMinor, `Keep it to ${priceAsTyped(maxMinor)} or less.`);
}

/** A draft may leave any field out. `missingToPublish` says what a published item needs. */
export const listingChangesSchema = z
  .object({
    title: typedText(60),
    description: typedText(1000),
    careNote: typedText(200),
    size: sizeSchema.nullable(),
    colour: colourSchema.nullable(),
    label: typedText(40),
    eventTypes: z.array(eventTypeSchema).max(EVENT_TYPES.length, "Choose each event once."),
    pricePerDayMinor: amountUpTo(MAX_PRICE_PER_DAY_MINOR),
    depositMinor: amountUpTo(MAX_DEPOSIT_MINOR),
    currency: typedText(3).toUpperCase(),
    /** In order, with the cover first. */
    photoIds: z
      .array(idSchema)
      .max(MAX_LISTING_PHOTOS, `Use up to ${MAX_LISTING_PHOTOS} photos.`)
      .refine((ids) => new Set(ids).size === ids.length, "Use each photo once."),
    friendOwnerId: idSchema.nullable(),
    /** The lister's own area. Null for both places the item at its campus. */
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
    /** Days that the lister keeps. They replace the ones kept before. */
    ownerBlocks: z.array(dateRangeSchema).max(100, "That's too many separate dates."),
    confirmed: z.boolean(),
    status: listingStatusSchema,
  })
  .partial();
export type ListingChanges = z.output<typeof listingChangesSchema>;

export const newListingSchema = listingChangesSchema.extend({
  /** The phone's id for its draft, so that sending it twice lists it once. */
  clientId: idSchema.optional(),
});
export type NewListing = z.output<typeof newListingSchema>;

/** An item as its own lister sees it. Not even this carries its point. */
export const listingSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  campusId: idSchema,
  friendOwnerId: idSchema.nullable(),
  title: z.string(),
  description: z.string(),
  careNote: z.string(),
  size: sizeSchema.nullable(),
  colour: colourSchema.nullable(),
  label: z.string(),
  eventTypes: z.array(eventTypeSchema),
  pricePerDayMinor: minorSchema,
  depositMinor: minorSchema,
  currency: z.string(),
  photoIds: z.array(idSchema),
  /** Their links, in the same order. */
  photos: z.array(z.string()),
  /** The first photo, in the grid size. */
  coverUrl: z.string().nullable(),
  ownArea: z.boolean(),
  ownerBlocks: z.array(dateRangeSchema),
  bookingBlocks: z.array(dateRangeSchema),
  confirmed: z.boolean(),
  status: listingStatusSchema,
  /** By a moderator. It stays paused and can't be edited. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const listingEndpoints = {
  create: {
    method: "post",
    path: "/items",
    summary: "Publish an item, or save it as a draft",
    body: newListingSchema,
    response: listingSchema,
    status: 201,
  },
  update: {
    method: "patch",
    path: "/items/:id",
    summary: "Edit, publish or pause your item",
    params: idParams,
    body: listingChangesSchema,
    response: listingSchema,
  },
  remove: {
    method: "delete",
    path: "/items/:id",
    summary: "Remove your item; its bookings carry on",
    params: idParams,
  },
  list: {
    method: "get",
    path: "/me/items",
    summary: "List your items, newest first",
    query: pageQuery.extend({ status: listingStatusSchema.optional() }),
    response: pageOf(listingSchema),
  },
  get: {
    method: "get",
    path: "/me/items/:id",
    summary: "Read your item, to edit it",
    params: idParams,
    response: listingSchema,
  },
} as const satisfies Endpoints;
