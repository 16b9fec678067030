import type { Campus, CampusKind } from "../contracts/campuses";

export const CAMPUS_KIND_NAMES: Record<CampusKind, string> = {
  school: "School",
  university: "University",
};

/** "Waverley NSW" */
export function formatPlace({ locality, region }: Campus): string {
  return `${locality} ${region}`.trim();
}
