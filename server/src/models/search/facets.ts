import { sql, type RawBuilder } from "kysely";
import { allOf, type Conditions } from "./conditions";

/** The filters whose options are counted, in the order of the bits of `search_tallies.facets`. */
export const FACETS = ["eventType", "size", "colour", "label"] as const;
export type Facet = (typeof FACETS)[number];

export const COLUMN_OF: Record<Facet, RawBuilder<string>> = {
  eventType: sql`event_types`,
  size: sql`size`,
  colour: sql`colour`,
  label: sql`label_key`,
};

/** How many entries have one value of a facet's column. For events, that is a whole list of them. */
export interface ValueCount {
  facet: Facet;
  value: string;
  count: number;
}

/** A facet is counted without its own filter, so that with red chosen, blue still has a count. */
export function passesOtherFacets(facet: Facet, conditions: Conditions): RawBuilder<boolean> {
  return allOf(FACETS.filter((other) => other !== facet).map((other) => conditions[other]));
}
