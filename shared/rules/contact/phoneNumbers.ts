import { isSupportedCountry, isValidPhoneNumber } from "libphonenumber-js";
import { anyOf, phrases, skipWords } from "../phrases";
import { withDigits } from "./digits";

const SHORTEST_NUMBER = 9;
const LONGEST_NUMBER = 15;

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const MONTH = "(?:0?[1-9]|1[0-2])";
const HOUR = "(?:[01]?\\d|2[0-3])";
const NUMBERED_THING = anyOf(
  "room|rm|locker|level|building|bus|route|tram|platform|gate|shop|table",
  "order|booking|ref|reference|receipt|tracking|style|sku|item|code|postcode|student|id",
);
const dateWith = (mark: string): string =>
  `(?<!\\d${mark})\\b${DAY}${mark}${MONTH}${mark}(?:20)?\\d\\d\\b(?!${mark}\\d)`;

/** Prices, dates, times, measurements and the like, which must not add up to a phone number. */
const EVERYDAY_NUMBER = new RegExp(
  anyOf(
    "\\$ ?[1-9]\\d{0,3}(?:\\.\\d\\d)?\\b",
    ...["/", "\\.", "-"].map(dateWith),
    `\\b20\\d\\d-${MONTH}-${DAY}\\b`,
    `(?<![\\d/])${DAY}/${MONTH}(?![\\d/])`,
    `(?<!\\d[.:])\\b${HOUR}[.:][0-5]\\d(?![.:]?\\d)`,
    "\\b[1-9]\\d{0,2} ?(?:cms?|mm|kg|inch(?:es)?|mins?)\\b",
    "\\b1?\\d ?[ap]m\\b",
    "(?<=[a-z] )20[0-3]\\d\\b(?!.?\\d)",
    `\\b${NUMBERED_THING}(?: number| no\\.?)?(?: is|:)? #?[a-z]?[1-9]\\d{0,15}`,
  ),
  "g",
);

/** Digits with only a little spacing or punctuation between them. */
const DIGIT_RUN = /\+?\d(?:[^a-z\d]{0,3}\d)*/g;

const PHONE = anyOf(
  "number|numba|numbr|num|digits|mobile|mob|cell|#|(?:phone|ph|contact) (?:number|no|details)",
);
const DIAL = anyOf("call|ring|text|txt|sms|phone|ph|tel|dial|buzz|(?:reach|contact|msg) me|hmu");
const PARTIAL_NUMBER = phrases(
  `${anyOf(DIAL, PHONE)}s?[:.]?${skipWords(3)}\\(?(?:[0+](?:[ .-]?\\d){2}|\\d(?: ?\\d){3})\\d*`,
  `${anyOf(DIAL, "my no\\.? is")}(?: me)?(?: on)? 0\\d+`,
  "digits (?:are|is) \\d+",
  "[3-9]\\d{3}[ -]\\d{4}\\b",
);
const TEXT_OR_CALL = anyOf("text|txt|sms|call|ring");
const HANDIER = anyOf("easier|better|quicker|faster");
const ASKS_FOR_NUMBER = phrases(
  `(?:your|ur|yr|ya) ${PHONE}(?! (?:one|1|size)\\b)`,
  `(?:give|send|text|heres|have|take|want)(?: you| u)? my ${PHONE}(?! out)`,
  "(?:a|good|best) (?:contact|phone|mobile) number",
  // A dress can be "a good number" too.
  "(?:whats|what is) (?:a good|the best) number(?! of)|(?:good|best) number for (?:you|u)",
  "(?:number|phone) (?:i can|to) (?:text|call|reach|contact)",
  "(?:your|ur) contact(?! lens)|(?:what|which|whats the) number(?= ?\\?| can| should|$)",
  "(?:give|flick|shoot) (?:me|us|you|u) a (?:call|ring|buzz|text)(?! (?:on )?here)",
  `(?:got|have) an? ${PHONE}(?= ?\\?|$)`,
  "(?:swap|exchange|trade) (?:phone )?numbers",
  // "text me, its quicker", "better to call"
  `${TEXT_OR_CALL}(?:ing)?(?: me| you| u)?,? (?:instead|directly|(?:is|its) ${HANDIER})`,
  `(?:(?:can|could|if) (?:i|we)|lets|wanna|${HANDIER} to|rather) (?:just )?${TEXT_OR_CALL}(?: (?:you|u)(?! (?:on )?here)|(?=$| ?[,?]))`,
  `(?:over|via|(?:move|switch|take this)${skipWords(1)}to) (?:text|sms)`,
  "(?:talk|chat|speak) (?:on|over) the phone|(?:video|voice) (?:call|chat)",
);

/** Such as a list of sizes or of free days. */
function countsUpwards(run: string): boolean {
  const numbers = run.split(/\D+/).map(Number);
  return (
    /^[1-9]/.test(run) &&
    numbers.every((number, index) => number < 200 && number > (numbers[index - 1] ?? 0))
  );
}

function isValidNumber(run: string, region: string): boolean {
  const digits = run.replace(/[^\d+]/g, "");
  if (digits.length < SHORTEST_NUMBER || digits.length > LONGEST_NUMBER) return false;
  return isValidPhoneNumber(digits, isSupportedCountry(region) ? region : undefined);
}

function isWholeNumber(run: string, region: string): boolean {
  // Nothing else this long starts with a zero or a plus, so a mistyped or foreign number counts.
  if (/^[0+]/.test(run)) return run.replace(/\D/g, "").length >= SHORTEST_NUMBER;
  return !countsUpwards(run) && isValidNumber(run, region);
}

/** Such as "0412 then 345 then 678". */
function isSplitNumber(runs: string[], region: string): boolean {
  const first = runs.findIndex((run) => /^[0+]./.test(run));
  return first >= 0 && isValidNumber(runs.slice(first).join(""), region);
}

export function hasPhoneNumber(text: string, region: string): boolean {
  const rest = withDigits(text).replace(EVERYDAY_NUMBER, "x");
  const runs = rest.match(DIGIT_RUN) ?? [];
  return (
    runs.some((run) => isWholeNumber(run, region)) ||
    isSplitNumber(runs, region) ||
    PARTIAL_NUMBER.test(rest) ||
    ASKS_FOR_NUMBER.test(text)
  );
}
