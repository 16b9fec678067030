import { plainWords } from "@outlend/shared/rules/spelling";

/** Words that names are written with or without. */
export const FILLER_WORDS = new Set(["the", "of", "and", "for", "at", "in", "campus"]);

/** Words that say what sort of place it is, and not which. */
export const GENERIC_WORDS = new Set([
  ...FILLER_WORDS,
  ...["school", "college", "university", "academy", "institute", "centre", "grammar"],
  ...["high", "secondary", "senior", "primary", "state", "public", "district", "community"],
  ...["catholic", "anglican", "christian", "lutheran", "baptist", "girls", "boys", "ladies"],
]);

/** Each group is one word as people write it. Those that only drop an ending need no entry. */
const SPELLINGS = [
  ["st", "saint"],
  ["st", "street"],
  ["mount", "mt"],
  ["north", "nth"],
  ["south", "sth"],
  ["northern", "nthn"],
  ["southern", "sthn"],
  ["port", "pt"],
  ["point", "pt"],
  ["road", "rd"],
  ["park", "pk"],
  ["creek", "ck"],
  ["heights", "hts"],
  ["gardens", "gdns"],
  ["valley", "vly"],
  ["beach", "bch"],
  ["senior", "snr"],
  ["junior", "jnr"],
  ["centre", "center", "ctr"],
  ["international", "intl"],
  ["university", "uni"],
];

const OTHER_SPELLINGS = new Map<string, string[]>();
for (const group of SPELLINGS) {
  for (const word of group) {
    OTHER_SPELLINGS.set(word, [...new Set([...(OTHER_SPELLINGS.get(word) ?? []), ...group])]);
  }
}

/** Every way to write a word, the usual one first. */
export function spellingsOf(word: string): string[] {
  return OTHER_SPELLINGS.get(word) ?? [word];
}

/** "The Saint Mary’s" and "St Marys" give the same words. */
export function normalWords(text: string): string[] {
  return plainWords(text)
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => spellingsOf(word)[0] ?? word);
}

export function normalSpelling(text: string): string {
  return normalWords(text).join("");
}

/** "Monash University - Clayton" is an institution and its branch. */
export function splitName(name: string): { institution: string; branch: string } {
  const [institution = "", ...branch] = name.split(/(?<=\S)(?: +[-–—(]|[-–—,] ) */);
  return { institution, branch: branch.join(" ").replaceAll(")", "") };
}
