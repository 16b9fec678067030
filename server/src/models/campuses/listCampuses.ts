import { campusSchema, type ListedCampus } from "@outlend/shared/contracts/campuses";
import { roundToHalfKm } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";
import { countOutfits } from "./outfitCounts";
import type { EntryMatch } from "./search/matchEntry";
import type { RankedCampus } from "./search/rankCampuses";

function describeMatch({ entry, words }: EntryMatch): Partial<ListedCampus> {
  return {
    matchedName: entry.name,
    matchedWords: words.filter(({ inPlace }) => !inPlace).map(({ text }) => text),
    matchedPlaceWords: words.filter(({ inPlace }) => inPlace).map(({ text }) => text),
  };
}

/** Presents ranked campuses with their outfit counts as of now, in one statement. */
export async function listCampuses(
  { db }: Context,
  ranked: RankedCampus[],
): Promise<ListedCampus[]> {
  const ids = ranked.map(({ campus }) => campus.id);
  const counts = await countOutfits(db, ids);
  return ranked.map(({ campus, match, km }) => ({
    ...campusSchema.parse(campus),
    ...(match && describeMatch(match)),
    outfitCount: counts.get(campus.id) ?? 0,
    distanceKm: km === undefined ? null : roundToHalfKm(km),
  }));
}
