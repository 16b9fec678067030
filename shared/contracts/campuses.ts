import { z } from "zod";
import {
  idSchema,
  latSchema,
  lngSchema,
  pageOf,
  pageQuery,
  queryNumber,
  repeatable,
  typedText,
} from "./common";
import type { Endpoints } from "./endpoint";

export const campusKindSchema = z.enum(["school", "university"], "Choose school or university.");
export type CampusKind = z.infer<typeof campusKindSchema>;

export const campusSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** For tight places, such as "UNSW Kensington". The same as `name` where there is none. */
  shortName: z.string(),
  kind: campusKindSchema,
  locality: z.string(),
  region: z.string(),
  lat: latSchema,
  lng: lngSchema,
  timeZone: z.string(),
  status: z.enum(["pending", "approved"]),
});
export type Campus = z.infer<typeof campusSchema>;

export const listedCampusSchema = campusSchema.extend({
  outfitCount: z.int(),
  /** Null when the call gave no point to measure from. */
  distanceKm: z.number().nullable(),
  /** The name or alias that `q` matched. */
  matchedName: z.string().optional(),
  /** The words of that name, and of its place, that `q` matched, as `plainWords` spells them. */
  matchedWords: z.array(z.string()).optional(),
  matchedPlaceWords: z.array(z.string()).optional(),
});
export type ListedCampus = z.infer<typeof listedCampusSchema>;

export const MAX_CAMPUS_QUERY_LENGTH = 200;

export const campusQuerySchema = pageQuery
  .extend({
    q: typedText(MAX_CAMPUS_QUERY_LENGTH).optional(),
    kind: campusKindSchema.optional(),
    lat: queryNumber(latSchema).optional(),
    lng: queryNumber(lngSchema).optional(),
    /** Keeps only these campuses. */
    id: repeatable(idSchema).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lng"],
    message: "Give both lat and lng, or neither.",
  });
export type CampusQuery = z.output<typeof campusQuerySchema>;

/** `west` is greater than `east` for an area that crosses the date line. */
export const mapAreaSchema = z.object({
  south: queryNumber(latSchema),
  north: queryNumber(latSchema),
  west: queryNumber(lngSchema),
  east: queryNumber(lngSchema),
  kind: campusKindSchema.optional(),
});
export type MapArea = z.output<typeof mapAreaSchema>;

const TWO_LETTERS = /\p{L}.*\p{L}/u;
const nameSchema = typedText(200).regex(TWO_LETTERS, "Enter the campus's name.");

export const campusSuggestionSchema = z.object({
  name: typedText(100).pipe(nameSchema),
  kind: campusKindSchema,
  locality: typedText(60).regex(TWO_LETTERS, "Enter its suburb or town."),
  nearestCampusId: z.string("Choose the nearest campus on our list.").pipe(idSchema),
});
export type CampusSuggestion = z.output<typeof campusSuggestionSchema>;

/** What a moderator or an imported list says about a campus. The time zone follows the point. */
export const campusDetailsSchema = z.object({
  name: nameSchema,
  /** Blank for none. */
  shortName: typedText(200),
  aliases: z.array(typedText(200).min(1, "An alias can't be blank.")).max(50),
  kind: campusKindSchema,
  locality: typedText(100),
  region: typedText(100),
  postcode: typedText(12),
  lat: latSchema,
  lng: lngSchema,
});
export type CampusDetails = z.output<typeof campusDetailsSchema>;

export const campusEditSchema = campusDetailsSchema.partial();
export type CampusEdit = z.output<typeof campusEditSchema>;

/** A suggestion has only a borrowed point, so approving it takes its real one. */
export const campusApprovalSchema = campusEditSchema.required({ lat: true, lng: true });
export type CampusApproval = z.output<typeof campusApprovalSchema>;

export const campusEndpoints = {
  search: {
    method: "get",
    path: "/campuses",
    summary: "Search the listed campuses; without `q`, the nearest or else the busiest come first",
    query: campusQuerySchema,
    response: pageOf(listedCampusSchema),
  },
  onMap: {
    method: "get",
    path: "/campuses/map",
    summary: "List the campuses with the most outfits in an area",
    query: mapAreaSchema,
    response: pageOf(listedCampusSchema),
  },
  suggest: {
    method: "post",
    path: "/campuses",
    summary: "Suggest a missing campus, also before signing up",
    body: campusSuggestionSchema,
    response: campusSchema,
    status: 201,
  },
} as const satisfies Endpoints;
