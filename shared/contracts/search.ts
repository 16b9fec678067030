import { z } from "zod";
import {
  dateSchema,
  idSchema,
  pageOf,
  pageQuery,
  queryNumber,
  repeatable,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";
import { colourSchema, eventTypeSchema, itemSummarySchema, originQuery, sizeSchema } from "./items";

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
export const MAX_QUERY_LENGTH = 100;
/** The counts name this many of the commonest labels, and any that are chosen. */
export const COUNTED_LABELS = 50;

const RADIUS_MESSAGE = `Choose a distance from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km.`;
const PRICE_MESSAGE = "That isn't a price we can search by.";

export const sortSchema = z.enum(
  ["nearest", "newest", "price"],
  "Sort by nearest, newest or price.",
);
export type Sort = z.infer<typeof sortSchema>;

/** Several values of one filter mean any of them. Different filters must all hold. */
export const searchFiltersSchema = z
  .object({
    q: typedText(MAX_QUERY_LENGTH),
    eventType: repeatable(eventTypeSchema),
    size: repeatable(sizeSchema),
    colour: repeatable(colourSchema),
    /** Any spelling of a label, or its key. */
    label: repeatable(typedText(100)),
    campusId: repeatable(idSchema),
    /** Ignored with nowhere to measure from. */
    radiusKm: queryNumber(
      z.number().min(MIN_RADIUS_KM, RADIUS_MESSAGE).max(MAX_RADIUS_KM, RADIUS_MESSAGE),
    ),
    /** Free on every day from `from` to `to`. Either alone means that one day. */
    from: dateSchema,
    to: dateSchema,
    /** The top price for a day. */
    maxPriceMinor: queryNumber(z.int(PRICE_MESSAGE).min(0, PRICE_MESSAGE).max(1e9, PRICE_MESSAGE)),
  })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    message: "The last day can't be before the first.",
  });
export type SearchFilters = z.output<typeof searchFiltersSchema>;

/** Without `lat` and `lng`, distances are from the caller's campus, or null if they have none. */
const searchSchema = searchFiltersSchema
  .safeExtend(originQuery.shape)
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lng"],
    message: "Give both lat and lng, or neither.",
  });
export type SearchQuery = z.output<typeof searchSchema>;

const resultsQuery = searchSchema.safeExtend({
  /** With nowhere to measure from, nearest becomes newest. */
  sort: sortSchema.default("nearest"),
  ...pageQuery.shape,
});
export type ResultsQuery = z.output<typeof resultsQuery>;

const facetsQuery = searchSchema.safeExtend({
  /** Narrows the `label` counts, and nothing else, to labels that match this text. */
  labelQ: typedText(MAX_QUERY_LENGTH).optional(),
});
export type FacetsQuery = z.output<typeof facetsQuery>;

/** `value` is the label's key, and `name` its spelling for display. */
export const labelSchema = z.object({ value: z.string(), name: z.string() });
export type Label = z.infer<typeof labelSchema>;

const labelCountSchema = labelSchema.extend({ count: z.int() });

/** Each option's count given the other filters, commonest first. One left out has none. */
export const facetsSchema = z.object({
  total: z.int(),
  eventType: z.array(z.object({ value: eventTypeSchema, count: z.int() })),
  size: z.array(z.object({ value: sizeSchema, count: z.int() })),
  colour: z.array(z.object({ value: colourSchema, count: z.int() })),
  label: z.array(labelCountSchema),
});
export type Facets = z.infer<typeof facetsSchema>;

/** `dates` is `from` and `to` together. */
export const removableFilterSchema = z.enum([
  "eventType",
  "size",
  "colour",
  "label",
  "campusId",
  "dates",
  "maxPriceMinor",
  "q",
  "radiusKm",
]);
export type RemovableFilter = z.infer<typeof removableFilterSchema>;

export const alternativesSchema = z.object({
  /** The next radius up that finds more, if any does. */
  widerRadius: z.object({ radiusKm: z.number(), count: z.int() }).nullable(),
  /** The filter whose removal finds the most. The radius is named only when nothing else helps. */
  withoutFilter: z.object({ filter: removableFilterSchema, count: z.int() }).nullable(),
});
export type Alternatives = z.infer<typeof alternativesSchema>;

export const searchEndpoints = {
  items: {
    method: "get",
    path: "/items",
    summary: "Search the live items",
    query: resultsQuery,
    response: pageOf(itemSummarySchema),
  },
  facets: {
    method: "get",
    path: "/items/facets",
    summary: "Count a search's results, in all and for each option",
    query: facetsQuery,
    response: facetsSchema,
  },
  alternatives: {
    method: "get",
    path: "/items/alternatives",
    summary: "Find the small changes that would give a search more results",
    query: searchSchema,
    response: alternativesSchema,
  },
  labels: {
    method: "get",
    path: "/labels",
    summary: "Suggest labels for what has been typed, likeliest first",
    query: pageQuery.pick({ limit: true }).extend({ q: typedText(MAX_QUERY_LENGTH).default("") }),
    response: pageOf(labelSchema),
  },
} as const satisfies Endpoints;
