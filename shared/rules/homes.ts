import { anyOf, phrases, plainText } from "./phrases";
import { VENUE } from "./venues";

const RELATIVE = anyOf(
  "mum|mom|dad|parent|nan|nana|nonna|gran|grandma|grandpa|grandparent|aunt|aunty|auntie|uncle",
  "sister|brother|cousin|friend|mate|boyfriend|girlfriend|bf|gf|neighbour|partner",
);
export const WHOSE = anyOf("my|your|ur|our|his|her|their", `${RELATIVE}s`);
const DWELLING = anyOf(
  "place|house|home|flat|apartment|apt|unit|room|address|building|street|door|joint|crib|garage",
  "accommodation|residence|car(?! ?park)|van|front (?:door|gate|yard)",
);
const STUDENT_HOUSING = anyOf("college|village|lodge|unilodge|iglu|scape|res|residences?");

const HOME = phrases(
  `${WHOSE} (?:own |new |family |college |share |student |uni |res )?${DWELLING}`,
  `(?:^|(?:at|to|from|outside|my|your|ur) )${RELATIVE}s(?=$|[,.!?]| (?:in|on|at|after)\\b)`,
  "mine|yours|urs|ours",
  "home(?! ?(?:room|ec|economics|ground|co|hub|centre)\\b)",
  "(?!customs|campus|arts|sports|students)[a-z]{2,20}s house",
  "where(?:ver)? (?:i|im|we|you|youre|u) (?:live|stay|staying)",
  "(?:drop|bring|deliver) it (?:off )?to (?:me|you|u)(?! (?:at|in|outside)\\b)",
  "pick (?:you|u|me) up|(?:come|drive) to (?:me|you|u)|(?:hotel|motel) room",
  `(?:come|swing|pop|drop) (?:over|round|around|past|by)(?! (?:to )?(?:the|${VENUE}))`,
  "bedroom|dorm|driveway|doorstep|doorbell|porch|letter ?box|mail ?box|back ?yard|buzzer",
  "share ?house|granny flat|town ?house|apartments?|(?:the|a|big|white|blue|red|grey|green|yellow|brick|corner|first|last) house|house (?:with|number|\\d+)",
  `room [a-z]?\\d{1,4}.{1,40}\\b${STUDENT_HOUSING}|${STUDENT_HOUSING}\\b.{1,40}room [a-z]?\\d{1,4}`,
  "(?:unit|apt|flat|villa|u)\\.? ?(?:no\\.? ?|#)?[a-z]?\\d{1,4}[a-z]?",
);
/** "Zoe's" and "Zoe's place" need their apostrophe, or Collins Place would be a home. */
const SOMEONES_HOME = /\w['’]s (?:place|flat|unit|room)\b/i;
const ONLY_A_NAME = /^(?:at )?\w+['’]s\W*$/i;
/** "My studio" and "the front door" are homes, unlike "my school" and "the library's front door". */
const PROBABLY_PRIVATE = phrases(
  "(?:my|your|ur|our) (?!work|job|class|lecture|tute|locker|choice|call|usual|year|lunch|break)\\w+",
  `${RELATIVE}s$`,
  "(?:front|back|side) door|airbnb|motel|flat$",
);

const STREET_TYPE = anyOf(
  "st|street|rd|road|ave?|avenue|dr|drive|ct|crt|court|pl|place|cres|cr|crescent|ln|lane|way",
  "pde|parade|tce|terrace|cl|close|blvd|bvd|boulevard|cct|circuit|gr|grove|hwy|highway",
  "esplanade|rise|mews|loop|circle|row|walk|gardens|promenade|view|chase|parkway|glen|quay|cove|ridge|heights|vista",
);
const NOT_A_HOUSE_NUMBER = "(?<!\\b(?:gate|level|platform|stand|stop|exit|room|year|building) )";
const STREET_NAME = "(?: (?!(?:am|pm|at|on|in|near|by|food|tennis|netball)\\b)[a-z-]{2,20}){1,3}";
const STREET_ADDRESS = phrases(
  `${NOT_A_HOUSE_NUMBER}(?:\\d{1,4}[a-z]? ?/ ?)?\\d{1,5}[a-z]?,?${STREET_NAME} ${STREET_TYPE}`,
  // With the kind of street left off: "12 Smith, Randwick" or "number 14".
  "^\\d{1,4}[a-z]?(?:/\\d{1,4})?(?= (?!oclock|outside|near|after|mins?\\b)[a-z]{4})",
  "(?:^|at )(?:number|no\\.?) ?\\d{1,4}",
);
const NAMED_VENUE = phrases(`${VENUE}s?`);
const BESIDE = anyOf("near|opposite|behind|next to|close to|across from|past|from");
/** In "12 Smith St, near the station", the meeting is still at number 12. */
const LANDMARK = new RegExp(`\\b${BESIDE}\\b[^,]*`, "g");

/** Capitalised words, and then the rest. An apostrophe rules them out: "Zoe's" names a person. */
const NAME_THEN_REST = /^((?:[\p{Lu}&][\p{L}-]{0,20}[ ,]+){1,4})(?:(?:[(@–—-]|at) ?)?(\d.*)/u;
const NOT_A_NAME = phrases(
  "meet|come|go|at|to|knock|buzz|pick ?up|collect|drop|hi|hey|ok|okay|yes|yeah|yep|sure|just|maybe",
  "outside|inside|front|back|rear|corner|cnr|upstairs|downstairs|level|floor|room|suite|lot|here",
  "address|place|house|door|gate|garage|lobby|foyer|car ?park|no|number",
  "today|tonight|tomorrow|morning|afternoon|arvo|any ?time|\\w{1,6}day|mon|tues?|wed|thu(?:rs)?|fri|sat|sun",
  `${RELATIVE}s?`,
  BESIDE,
);

/** As in "Brunetti, 380 Lygon St", but not "Outside, 12 Smith St". */
function startsWithName(place: string): boolean {
  const [, name = "", rest = ""] = place.trim().match(NAME_THEN_REST) ?? [];
  return plainText(rest).search(STREET_ADDRESS) === 0 && !NOT_A_NAME.test(plainText(name));
}

export function isBareAddress(place: string): boolean {
  const text = plainText(place).replace(/(\d)(?=[a-z]{3})/g, "$1 ");
  const besideAddress = text.replace(STREET_ADDRESS, ",").replace(LANDMARK, "");
  return STREET_ADDRESS.test(text) && !NAMED_VENUE.test(besideAddress) && !startsWithName(place);
}

export function readsAsHome(place: string): boolean {
  const text = plainText(place);
  if (HOME.test(text) || SOMEONES_HOME.test(place)) return true;
  return (PROBABLY_PRIVATE.test(text) || ONLY_A_NAME.test(place)) && !NAMED_VENUE.test(text);
}
