import { COLOURS } from "@outlend/shared/rules/lists";

const PATTERNS = [
  // These describe the search, not the outfit.
  "sizes?|sz|colou?r(?:ed)?|outfits?|clothes|cheap|cute|nice",
  "hire|rent(?:al)?|borrow|near me|something|anything|need|want|looking",
  // A listing names a colour, and seldom its shade.
  `(?:baby|light|pale|pastel|hot|bright|dark|deep|little)(?= (?:${COLOURS.join("|")}))`,
  "(?<=navy )blue",
  // It names an event, and not whose.
  "(?:job|school|uni)(?= (?:interview|formal|ball|grad))|(?:year|yr) ?\\d\\d",
  "(?<=wedding )guest|(?<=race )day",
  // It doesn't say the obvious.
  "men['’]?s(?= (?:\\w+ )?(?:suit|tux))",
  "(?:women['’]?s|ladies)(?= (?:\\w+ )?(?:dress|heel))",
];

/** Words that students type and listings lack, so that asking for them would find nothing. */
export const IDLE_WORDS = new RegExp(`\\b(?:${PATTERNS.join("|")})\\b`, "g");
