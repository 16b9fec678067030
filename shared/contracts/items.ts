import { z } from "zod";
import { COLOURS, EVENT_TYPES, SIZES } from "../rules/lists";
import { campusKindSchema, campusSchema } from "./campuses";
import {
  dateRangeSchema,
  dateSchema,
  idParams,
  idSchema,
  latSchema,
  lngSchema,
  minorSchema,
  queryNumber,
  timestampSchema,
} from "./common";
import type { Endpoints } from "./endpoint";
import { publicUserSchema } from "./users";

export const sizeSchema = z.enum(SIZES, "Choose a size from the list.");
export const colourSchema = z.enum(COLOURS, "Choose a colour from the list.");
export const eventTypeSchema = z.enum(EVENT_TYPES, "Choose an event from the list.");
export const itemStatusSchema = z.enum(["draft", "live", "paused", "removed"]);

/** A published item as a grid shows it. */
export const itemSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  label: z.string(),
  size: sizeSchema,
  colour: colourSchema,
  eventTypes: z.array(eventTypeSchema),
  pricePerDayMinor: minorSchema,
  currency: z.string(),
  /** The first photo, in the grid size. */
  coverUrl: z.string(),
  campusId: idSchema,
  campusName: z.string(),
  campusKind: campusKindSchema,
  /** Rounded to 0.5 km. Null with nowhere to measure from. */
  distanceKm: z.number().nullable(),
});
export type ItemSummary = z.infer<typeof itemSummarySchema>;

/** A published item as a borrower sees it. It never carries the item's point or its friend owner. */
export const itemSchema = itemSummarySchema.extend({
  description: z.string(),
  careNote: z.string(),
  depositMinor: minorSchema,
  /** Links, in the lister's order. */
  photos: z.array(z.string()),
  status: itemStatusSchema,
  campus: campusSchema,
  storeId: idSchema,
  storeName: z.string(),
  lister: publicUserSchema,
  /** Today at the item's campus. */
  today: dateSchema,
  /** Days from today on that are booked, or kept by the owner. */
  blocks: z.array(dateRangeSchema),
  createdAt: timestampSchema,
});
export type Item = z.infer<typeof itemSchema>;

/** Where distances are measured from. Without it, they are measured from the caller's campus. */
export const originQuery = z.object({
  lat: queryNumber(latSchema).optional(),
  lng: queryNumber(lngSchema).optional(),
});

export const itemEndpoints = {
  get: {
    method: "get",
    path: "/items/:id",
    summary: "Read an item",
    params: idParams,
    query: originQuery,
    response: itemSchema,
  },
} as const satisfies Endpoints;
