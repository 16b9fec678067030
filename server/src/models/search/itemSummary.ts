import type { ItemSummary } from "@outlend/shared/contracts/items";
import { kilometresBetween, roundToHalfKm, type Point } from "@outlend/shared/rules/distance";
import { sql } from "kysely";
import { listedPhoto } from "../photos/photoLinks";

/** For a query over published `items`, joined to their `campuses`. */
export const SUMMARY_COLUMNS = [
  "items.id",
  "items.title",
  "items.label",
  sql<ItemSummary["size"]>`items.size`.as("size"),
  sql<ItemSummary["colour"]>`items.colour`.as("colour"),
  "items.eventTypes",
  "items.pricePerDayMinor",
  "items.currency",
  sql<string>`items.photo_ids[1]`.as("coverId"),
  "items.campusId",
  "campuses.shortName as campusName",
  "campuses.kind as campusKind",
  "items.lat",
  "items.lng",
] as const;

export type SummaryRow = Omit<ItemSummary, "coverUrl" | "distanceKm"> & Point & { coverId: string };

/** Names each field, so that the item's point can't slip out with the rest. */
export function toItemSummary(row: SummaryRow, origin: Point | null): ItemSummary {
  return {
    id: row.id,
    title: row.title,
    label: row.label,
    size: row.size,
    colour: row.colour,
    eventTypes: row.eventTypes,
    pricePerDayMinor: row.pricePerDayMinor,
    currency: row.currency,
    coverUrl: listedPhoto(row.coverId).gridUrl,
    campusId: row.campusId,
    campusName: row.campusName,
    campusKind: row.campusKind,
    distanceKm: origin && roundToHalfKm(kilometresBetween(origin, row)),
  };
}
