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
const STUDENT_HOUSING = anyOf("college|village|lodge|res|residences?");

const HOME = phrases(
  `${WHOSE} (?:own |new |family |college |share |student |uni |res )?${DWELLING}`,
  `(?:^|(?:at|to|from|outside|my|your|ur) )${RELATIVE}s(?=$|[,.!?]| (?:in|on|at|after)\\b)`,
  "mine|yours|urs|ours",
  "home(?! ?(?:room|ec|economics|ground|co|hub|centre)\\b)",
  "(?!customs|campus|arts|sports|students)[a-z]{2,20}s house",
  "where(?:ver)? (?:i|im|we|you|youre|u) (?:live|stay|staying)|(?:i|we) live|knock",
  "(?:drop|bring|deliver) it (?:off )?to (?:me|you|u)(?! (?:at|in|outside)\\b)",
  "pick (?:you|u|me) up|(?:come|drive) to (?:me|you|u)|(?:hotel|motel) room",
  `(?:come|swing|pop|drop) (?:over|round|around|past|by)(?! (?:to )?(?:the|${VENUE}))`,
  "bedroom|dorm|driveway|doorstep|doorbell|porch|letter ?box|mail ?box|back ?yard|buzzer",
  "share ?house|granny flat|town ?house|apartments?|the (?:flats|units)|unilodge|iglu|scape",
  "(?:the|a|big|white|blue|red|grey|green|yellow|brick|corner|first|last) house|house (?:with|number|\\d+)",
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
const NAMED_VENUE = phrases(`${VENUE}s?`);

export function readsAsHome(place: string): boolean {
  const text = plainText(place);
  if (HOME.test(text) || SOMEONES_HOME.test(place)) return true;
  return (PROBABLY_PRIVATE.test(text) || ONLY_A_NAME.test(place)) && !NAMED_VENUE.test(text);
}
