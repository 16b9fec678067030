import type { Campus, CampusKind } from "@outlend/shared/contracts/campuses";
import { formatCount } from "./counts";

export const CAMPUS_KIND_NAMES: Record<CampusKind, string> = {
  school: "School",
  university: "University",
};

/** "Waverley NSW" */
export function formatPlace({ locality, region }: Campus): string {
  return `${locality} ${region}`.trim();
}

export function formatOutfitCount(count: number): string {
  return count === 0 ? "No outfits" : formatCount(count, "outfit");
}
