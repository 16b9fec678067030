import type { CampusQuery } from "@outlend/shared/contracts/campuses";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import type { OutfitCounts } from "../outfitCounts";
import type { CampusIndex } from "./campusIndex";
import type { IndexedCampus } from "./entries";
import { firstInOrder } from "./firstInOrder";
import { matchCampuses } from "./matchCampuses";
import type { EntryMatch } from "./matchEntry";

export interface RankedCampus {
  campus: IndexedCampus;
  match?: EntryMatch;
  km?: number;
}

/** The best match, then the nearest, then the busiest, then the best known. */
export function campusOrder(counts: OutfitCounts): (a: RankedCampus, b: RankedCampus) => number {
  const outfits = ({ campus }: RankedCampus): number => counts.get(campus.id) ?? 0;
  return (a, b) =>
    (a.match?.cost ?? 0) - (b.match?.cost ?? 0) ||
    (a.km ?? 0) - (b.km ?? 0) ||
    outfits(b) - outfits(a) ||
    b.campus.prominence - a.campus.prominence ||
    a.campus.name.length - b.campus.name.length ||
    (a.campus.id < b.campus.id ? -1 : 1);
}

/** The first `count` campuses for a query. */
export function rankCampuses(
  index: CampusIndex,
  counts: OutfitCounts,
  { q, kind, id, lat, lng }: Omit<CampusQuery, "limit">,
  count: number,
): RankedCampus[] {
  const origin = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  const wanted = (campus: IndexedCampus): boolean =>
    (!kind || campus.kind === kind) && (!id || id.includes(campus.id));
  const place = (campus: IndexedCampus, match?: EntryMatch): RankedCampus => ({
    campus,
    match,
    km: origin && kilometresBetween(origin, campus),
  });

  const candidates = q
    ? matchCampuses(index, q, wanted).map((match) => place(match.entry.campus, match))
    : index.campuses.filter(wanted).map((campus) => place(campus));
  return firstInOrder(candidates, count, campusOrder(counts));
}
