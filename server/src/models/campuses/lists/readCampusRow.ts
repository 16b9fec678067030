import {
  campusDetailsSchema,
  type CampusDetails,
  type CampusKind,
} from "@outlend/shared/contracts/campuses";
import { IANAZone } from "luxon";
import { invalidField } from "../../../refusal";
import { findState } from "../states";
import { timeZoneAt } from "../timeZoneAt";
import { readDegrees, readPostcode, readProminence } from "./readNumbers";
import type { TableRow } from "./readTable";

export interface CampusRow extends CampusDetails {
  line: number;
  timeZone: string;
  prominence: number;
}

const UNIVERSITY_TYPES = /\b(uni|university|universities|tertiary|tafe|polytechnic)\b/i;
const PRIMARY_TYPES = /\b(primary|elementary|infants|contributing|intermediate)\b/i;
const SECONDARY_TYPES = /\b(secondary|high|combined|composite)\b/i;
const OTHER_SCHOOL_TYPES = /\b(schools?|special|teen parent|activity centre)\b/i;

export function isPrimaryType(type: string): boolean {
  return PRIMARY_TYPES.test(type) && !SECONDARY_TYPES.test(type);
}

function readKind(type: string, fallback: CampusKind | undefined): CampusKind {
  if (UNIVERSITY_TYPES.test(type)) return "university";
  if ([PRIMARY_TYPES, SECONDARY_TYPES, OTHER_SCHOOL_TYPES].some((types) => types.test(type))) {
    return "school";
  }
  if (fallback) return fallback;
  throw invalidField("kind", `Is "${type}" a school or a university? Say which with --kind.`);
}

/** "NORTH SYDNEY" becomes "North Sydney"; "McKinnon" stays as it is. */
function tidyCase(place: string): string {
  if (place !== place.toUpperCase() && place !== place.toLowerCase()) return place;
  return place
    .toLowerCase()
    .replace(/(?<=^|[\s(-]|\b[od]')\p{L}/gu, (first) => first.toUpperCase());
}

/** "New South Wales" becomes "NSW", and another country's "al." becomes "AL". */
function readRegion(region: string): string {
  const code = region.match(/^([a-z]{2})\.?$/i)?.[1]?.toUpperCase();
  return findState(region)?.code ?? code ?? region;
}

/** Throws a Refusal that says what is wrong with the row. */
export function readCampusRow(row: TableRow, fallbackKind: CampusKind | undefined): CampusRow {
  const { line, cells } = row;
  if (row.overflows) {
    throw invalidField("row", "It has more cells than there are headings. Check its quotes.");
  }
  const parsed = campusDetailsSchema.safeParse({
    ...cells,
    lat: readDegrees(cells.lat, "latitude", 90),
    lng: readDegrees(cells.lng, "longitude", 180),
    kind: readKind(cells.kind, fallbackKind),
    aliases: cells.aliases.split(/[|;]/).filter((alias) => alias.trim() !== ""),
    locality: tidyCase(cells.locality),
    region: readRegion(cells.region),
  });
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${path.join(".")}: ${message}`,
    );
    throw invalidField("row", problems.join(" "));
  }

  const campus = parsed.data;
  // Asked even when the list gives a zone, because it refuses a point that is out of place.
  const zoneAtPoint = timeZoneAt(campus);
  const timeZone = cells.timeZone || zoneAtPoint;
  if (!IANAZone.create(timeZone).isValid) {
    throw invalidField("timeZone", `"${timeZone}" isn't a time zone, such as Australia/Sydney.`);
  }
  const postcode = readPostcode(campus.postcode, timeZone);
  return { ...campus, line, timeZone, postcode, prominence: readProminence(cells.prominence) };
}
