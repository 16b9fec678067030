import type { Campus } from "../contracts/campuses";
import { readsAsHome } from "./homes";
import { isBareAddress } from "./streetAddresses";

export const MAX_MEETING_PLACE_LENGTH = 120;

/** Why people shouldn't meet here, in words fit to show, or null if it reads as a public place. */
export function meetingPlaceProblem(place: string): string | null {
  if (readsAsHome(place)) {
    return "That sounds like someone's home. Meet somewhere public, like the library, the main entrance or a shopping centre.";
  }
  if (isBareAddress(place)) {
    return "That address could be someone's home. If it's public, say what it is first, like “Luna café, 12 High St”. Or meet at a library or a shopping centre.";
  }
  return null;
}

export interface MeetingSuggestion {
  /** Short enough for a chip. */
  label: string;
  /** In full, so that it still makes sense to someone who isn't in the chat. */
  place: string;
}

export type MeetingCampus = Pick<Campus, "shortName" | "kind" | "locality">;

/** Busy places on or near a campus. A visitor can't walk into a school, so those stop at its edge. */
export function suggestMeetingPlaces(campus: MeetingCampus): MeetingSuggestion[] {
  const at = (label: string, where: string): MeetingSuggestion => {
    const place = `${label}, ${where}`;
    const usable = place.length <= MAX_MEETING_PLACE_LENGTH && !meetingPlaceProblem(place);
    return { label, place: usable ? place : label };
  };
  const { shortName, kind } = campus;
  const suburb = campus.locality || shortName;
  const onCampus =
    kind === "school"
      ? [
          at("School front office", shortName),
          at("Main gate", shortName),
          at("Public library", suburb),
        ]
      : [at("Campus library", shortName), at("Main entrance", shortName)];
  return [...onCampus, at("Shopping centre", suburb)];
}
