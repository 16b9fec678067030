import type { Campus } from "../contracts/campuses";
import { anyOf, phrases, plainText } from "./phrases";
import { VENUE } from "./venues";

export const MAX_MEETING_PLACE_LENGTH = 120;

const RELATIVE = anyOf(
  "mum|mom|dad|parent|nan|nana|nonna|gran|grandma|grandpa|grandparent|aunt|aunty|auntie|uncle",
  "sister|brother|cousin|friend|mate|boyfriend|girlfriend|bf|gf|neighbour|partner",
);
const WHOSE = anyOf("my|your|ur|our|his|her|their", `${RELATIVE}s`);
const DWELLING = anyOf(
  "place|house|home|flat|apartment|apt|unit|room|address|building|street|door|joint|crib|garage",
  "accommodation|residence|car(?! ?park)|van|front (?:door|gate|yard)",
);

const HOME = phrases(
  `${WHOSE} (?:own |new |family |college |share |student |uni )?${DWELLING}`,
  `(?:^|(?:at|to|from|outside|my|your|ur) )${RELATIVE}s(?=$|[,.!?]| (?:in|on|at|after)\\b)`,
  "mine|yours|urs|ours",
  "home(?! ?(?:room|ec|economics|ground|co|hub|centre)\\b)",
  "(?!customs|campus|arts|sports|students)[a-z]{2,20}s house",
  "where(?:ver)? (?:i|we|you|u) live|pick (?:you|u|me) up|(?:come|drive) to (?:me|you|u)|(?:hotel|motel) room",
  "come (?:over|round|around)(?! to the)",
  "bedroom|dorm|driveway|doorstep|doorbell|porch|letter ?box|mail ?box|back ?yard|buzzer",
  "share ?house|granny flat|town ?house|apartments?|(?:the|a|big|white|blue|red|grey|green|yellow|brick|corner|first|last) house|house (?:with|number|\\d+)",
  "(?:unit|apt|flat|villa|u)\\.? ?(?:no\\.? ?|#)?[a-z]?\\d{1,4}[a-z]?",
);
/** "Zoe's place" needs its apostrophe, or Collins Place would be a home. */
const SOMEONES_HOME = /\w['’]s (?:place|flat|unit|room)\b/i;

const STREET_TYPE = anyOf(
  "st|street|rd|road|ave?|avenue|dr|drive|ct|crt|court|pl|place|cres|cr|crescent|ln|lane|way",
  "pde|parade|tce|terrace|cl|close|blvd|bvd|boulevard|cct|circuit|gr|grove|hwy|highway",
  "esplanade|rise|mews|loop|circle|row|walk|gardens|promenade|view|chase|parkway|glen|quay|cove|ridge|heights|vista",
);
const NOT_A_HOUSE_NUMBER = "(?<!\\b(?:gate|level|platform|stand|stop|exit|room|year|building) )";
const STREET_NAME = "(?: (?!(?:am|pm|at|on|in|near|by|food|tennis|netball)\\b)[a-z-]{2,20}){1,3}";
const STREET_ADDRESS = phrases(
  `${NOT_A_HOUSE_NUMBER}\\d{1,5}[a-z]?,?${STREET_NAME} ${STREET_TYPE}`,
  // With the kind of street left off: "12 Smith, Randwick" or "number 14".
  "^\\d{1,4}[a-z]?(?:/\\d{1,4})?(?= (?!oclock|outside|near|after|mins?\\b)[a-z]{4})",
  "(?:^|at )(?:number|no\\.?) ?\\d{1,4}",
);
const NAMED_VENUE = phrases(VENUE);
/** In "12 Smith St, near the station", the meeting is still at number 12. */
const LANDMARK = /\b(?:near|opposite|behind|next to|close to|across from|past|from)\b[^,]*/g;

function isBareAddress(text: string): boolean {
  const besideAddress = text.replace(STREET_ADDRESS, ",").replace(LANDMARK, "");
  return STREET_ADDRESS.test(text) && !NAMED_VENUE.test(besideAddress);
}

/** Why people shouldn't meet here, in words fit to show, or null if it reads as a public place. */
export function meetingPlaceProblem(place: string): string | null {
  const text = plainText(place).replace(/(\d)(?=[a-z]{3})/g, "$1 ");
  if (HOME.test(text) || SOMEONES_HOME.test(place)) {
    return "That sounds like someone's home. Meet somewhere public, like the library, the main entrance or a shopping centre.";
  }
  if (isBareAddress(text)) {
    return "That address could be someone's home. If it's a shop or a café, say so. Or meet at a library or a shopping centre.";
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
