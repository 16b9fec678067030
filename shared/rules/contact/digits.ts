import { anyOf } from "../phrases";

const UP_TO_NINETEEN = (
  "zero one two three four five six seven eight nine ten " +
  "eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

const SPELLED = new Map<string, string>([
  ...TENS.map((word, index) => [word, String(20 + index * 10)] as const),
  // Reversed, so that "sixteen" is tried before "six".
  ...UP_TO_NINETEEN.map((word, value) => [word, String(value)] as const).reverse(),
  ["hundred", "00"],
  ["oh", "0"],
]);
/** Part of a pattern: a number as a word. */
export const SPELLED_NUMBER = anyOf(...SPELLED.keys());
const NUMBER_WORD = new RegExp(SPELLED_NUMBER, "g");
const TENS_THEN_UNIT = new RegExp(
  `\\b(${anyOf(...TENS)})[ -]?(?=${anyOf(...UP_TO_NINETEEN.slice(1, 10))}\\b)`,
  "g",
);

function wordAsDigits(word: string): string {
  const digits = word.replace(NUMBER_WORD, (spelled) => SPELLED.get(spelled) ?? spelled);
  const isNumber = word === "o" || (/\d/.test(digits) && /^[\doil]+$/.test(digits));
  return isNumber ? digits.replace(/o/g, "0").replace(/[il]/g, "1") : word;
}

/** Writes disguised numbers as digits: "oh four double one" and "o4ll" both hold 0411. */
export function withDigits(text: string): string {
  return text
    .replace(TENS_THEN_UNIT, (_, tens: string) => String(TENS.indexOf(tens) + 2))
    .replace(/[a-z\d]+/g, wordAsDigits)
    .replace(/\bdouble[ -]?(\d)/g, "$1$1")
    .replace(/\btriple[ -]?(\d)/g, "$1$1$1");
}
