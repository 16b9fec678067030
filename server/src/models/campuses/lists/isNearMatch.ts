import type { CampusDetails } from "@outlend/shared/contracts/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import { normalWords, splitName } from "../names";

/** Lists may give a university only its suburb's point, so its records lie further apart. */
const SAME_SITE_KM = { school: 1, university: 3 };
const SAME_SUBURB_KM = 10;
const KM_PER_DEGREE_OF_LATITUDE = 111;

const spelling = (text: string): string => normalWords(text).join("");

/** "Ascham" is "Ascham School", and "Brigidine College" is "Brigidine College Randwick". */
function sameInstitution(a: CampusDetails, b: CampusDetails): boolean {
  const [shorter = [], longer = []] = [a, b]
    .map((campus) => normalWords(splitName(campus.name).institution))
    .sort((x, y) => x.length - y.length);
  if (shorter.join("") === longer.join("")) return true;

  const optional = ["school", ...normalWords(`${a.locality} ${b.locality}`), "australia"];
  return (
    shorter.every((word) => longer.includes(word)) &&
    longer.every((word) => shorter.includes(word) || optional.includes(word))
  );
}

/** Whether two records that differ in name or suburb are still about one campus. */
export function isNearMatch(a: CampusDetails, b: CampusDetails): boolean {
  // Most pairs fail this quick test, and an import compares millions.
  if (Math.abs(a.lat - b.lat) * KM_PER_DEGREE_OF_LATITUDE > SAME_SUBURB_KM) return false;

  const km = kilometresBetween(a, b);
  if (a.kind !== b.kind || km > SAME_SUBURB_KM || !sameInstitution(a, b)) return false;

  const [branchA, branchB] = [a, b].map((campus) => spelling(splitName(campus.name).branch));
  const sameBranch = branchA !== "" && branchA === branchB;
  return sameBranch || spelling(a.locality) === spelling(b.locality) || km <= SAME_SITE_KM[a.kind];
}
