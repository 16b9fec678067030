import { SPELLED_NUMBER } from "./contact/digits";
import { anyOf, phrases, plainText } from "./phrases";
import { CHAIN, KIND_OF_VENUE, VENUE } from "./venues";

const USUAL_STREET_TYPE = anyOf("str?|street|rd|road|ave?|avenue");
const STREET_TYPE = anyOf(
  USUAL_STREET_TYPE,
  "dr|drive|ct|crt|court|pl|place|cres|cr|crescent|ln|lane|way",
  "pde|parade|tce|terrace|cl|close|blvd|bvd|boulevarde?|cct|circuit|gr|grove|hwy|highway|sq|square",
  "esplanade|rise|mews|loop|circle|row|walk|gardens|promenade|view|chase|parkway|glen|quay|cove",
  "ridge|heights|vista",
);
const NOT_A_STREET_WORD = anyOf("am|pm|at|on|in|of|near|by|food|tennis|netball");
const STREET_WORD = `(?!${NOT_A_STREET_WORD}\\b)(?:[a-z-]{2,20}\\.?|\\d{1,2}(?:st|nd|rd|th))`;
const STREET = `(?:(?:${STREET_WORD} ){1,3}${STREET_TYPE}|broadway|kingsway)`;

const NUMBERED_THING = anyOf(
  "gate|level|platform|stand|stop|bay|exit|entry|room|year|building|tram|bus|route",
);
/** Such as the 9 of "Gate 9 High St", or the 30 of "3.30 George St". */
const NOT_A_HOUSE_NUMBER = `(?<!\\b${NUMBERED_THING} |\\d[.:])`;
const HOUSE_NUMBER = "(?:\\d{1,4}[a-z]? ?[/-] ?)?\\d{1,5}[a-z]?";
const FOLLOWS_A_TIME_OR_DAY = anyOf(
  "oclock|noon|tomorrow|\\w*day|outside|near|after|mins?\\b",
  "january|february|march|april|june|july|august|sept|october|november|december",
);

const STREET_ADDRESS = phrases(
  // "4/16 Church St"
  `${NOT_A_HOUSE_NUMBER}${anyOf(HOUSE_NUMBER, SPELLED_NUMBER)},? ${STREET}`,
  // "12 Smith, Randwick"
  `(?<=^|, )${HOUSE_NUMBER} (?!${FOLLOWS_A_TIME_OR_DAY})[a-z]{4,20}`,
  // "number 14", "Willis St 14"
  `(?<=^|at |, )(?:number|no\\.?) ?${HOUSE_NUMBER}`,
  `${STREET_WORD} ${USUAL_STREET_TYPE},? ${HOUSE_NUMBER}$`,
);

/** "Station" and "Coles" are venues. "Station St" and "Sarah Coles" aren't. */
const NAMES_A_VENUE = phrases(
  `${KIND_OF_VENUE}(?! ${USUAL_STREET_TYPE}\\W*$)`,
  `(?:^|(?:at|the|in|inside|outside) )${CHAIN}`,
);
/** In "Near Coles, 12 Smith St" and "After school, 12 Smith St", the meeting is at number 12. */
const POINTS_ELSEWHERE = phrases(
  "near|opposite|behind|next to|close to|past|from|by|after|before|then|or|not",
);
const ONLY_A_VENUE = new RegExp(`^\\W*(?:the )?${VENUE}\\W*$`);

/** A name alone can't be told from a person's, so an address needs a word that means a venue. */
export function isBareAddress(place: string): boolean {
  const text = plainText(place)
    .replace(/\b7[ -]?eleven/g, "shop")
    .replace(/(\d)(?=[a-z]{3})/g, "$1 ");
  const [before = "", after, ...afterOtherAddresses] = text.split(STREET_ADDRESS);
  if (after === undefined) return false;

  const hasVenue = NAMES_A_VENUE.test(before) || ONLY_A_VENUE.test(after);
  return !hasVenue || POINTS_ELSEWHERE.test(before) || afterOtherAddresses.length > 0;
}
