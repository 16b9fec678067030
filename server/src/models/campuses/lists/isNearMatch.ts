import type { CampusDetails } from "@outlend/shared/contracts/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import { GENERIC_WORDS, normalSpelling, normalWords, splitName } from "../names";

const SAME_GROUNDS_KM = 0.6;
/** Lists may give a university only its suburb's point, so its records lie further apart. */
const SAME_SITE_KM = { school: 1, university: 3 };
const SAME_SUBURB_KM = 10;
const KM_PER_DEGREE_OF_LATITUDE = 111;

/** Brisbane Grammar and Brisbane Girls Grammar are neighbours, and one such word apart. */
const DIVIDING_WORDS = new Set([
  ...GENERIC_WORDS,
  ...["junior", "middle", "preparatory", "special", "north", "south", "east", "west"],
]);

/** Whether one name is the other plus only words that pass `isOptional`. */
function sameBut(a: string, b: string, isOptional: (word: string) => boolean): boolean {
  const [shorter = [], longer = []] = [a, b].map(normalWords).sort((x, y) => x.length - y.length);
  return (
    shorter.every((word) => longer.includes(word)) &&
    longer.every((word) => shorter.includes(word) || word === "school" || isOptional(word))
  );
}

/** "Ascham" is "Ascham School", and "Brigidine College" is "Brigidine College Randwick". */
function sameInstitution(a: CampusDetails, b: CampusDetails): boolean {
  const institutionOf = (campus: CampusDetails): string => splitName(campus.name).institution;
  const goesBy = (campus: CampusDetails, name: string): boolean =>
    [institutionOf(campus), ...campus.aliases].map(normalSpelling).includes(normalSpelling(name));
  const suburbs = normalWords(`${a.locality} ${b.locality}`);
  return (
    goesBy(a, institutionOf(b)) ||
    goesBy(b, institutionOf(a)) ||
    sameBut(institutionOf(a), institutionOf(b), (word) => suburbs.includes(word))
  );
}

/** Whether two records that differ in name or suburb are still about one campus. */
export function isNearMatch(a: CampusDetails, b: CampusDetails): boolean {
  // Most pairs fail this quick test, and an import compares millions.
  if (Math.abs(a.lat - b.lat) * KM_PER_DEGREE_OF_LATITUDE > SAME_SUBURB_KM) return false;

  const km = kilometresBetween(a, b);
  if (a.kind !== b.kind || km > SAME_SUBURB_KM) return false;
  if (km <= SAME_GROUNDS_KM && sameBut(a.name, b.name, (word) => !DIVIDING_WORDS.has(word))) {
    return true;
  }

  const [branchA, branchB] = [a, b].map((campus) => normalSpelling(splitName(campus.name).branch));
  const samePlace =
    km <= SAME_SITE_KM[a.kind] ||
    normalSpelling(a.locality) === normalSpelling(b.locality) ||
    (branchA !== "" && branchA === branchB);
  return samePlace && sameInstitution(a, b);
}
