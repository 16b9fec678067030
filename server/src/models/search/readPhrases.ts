import { SIZES, type Size } from "@outlend/shared/rules/lists";

const SIZE_WORDS: Record<string, Size> = {
  small: "s",
  medium: "m",
  large: "l",
  xxl: "2xl",
  xxxl: "3xl",
};

const SIZE = /(?:\d{1,2}|\b(?:x{0,3}[sl]|m|\dxl|small|medium|large))\b/g;
/** "size 10", "sz10", "AU 8", "size S or M", "sizes 8/10". */
const SIZE_PHRASE = new RegExp(
  String.raw`\b(?:(?:sizes?|sz|au)[\s:.-]*)+${SIZE.source}(?:\s*(?:or|[/,-])\s*${SIZE.source})*`,
  "g",
);
const ONE_SIZE = /\b(?:one|free)[\s-]?size\b/;
const PRICE_PHRASE = /\b(?:under|below|less than|up to)\s*\p{Sc}?(\d{1,5}(?:\.\d\d?)?)\b/u;
/** Words that describe the search, not the outfit. */
const FILLER =
  /\b(?:sizes?|sz|colou?r(?:ed)?|outfits?|clothes|hire|rent(?:al)?|near me|something|anything|need|want|looking|(?:year|yr) ?\d\d)\b/g;

export interface Phrases {
  /** Null when no size is named. */
  sizes: Size[] | null;
  maxPriceMinor: number | null;
  /** What is left, to be matched word by word. */
  text: string;
}

/** "10" is a dress size and a shoe size. */
export function sizesCalled(word: string): Size[] {
  return SIZES.filter((size) => size === SIZE_WORDS[word] || size.split("-").at(-1) === word);
}

/** Takes phrases such as "size 10" and "under $20" out of what a student typed. */
export function readPhrases(typed: string): Phrases {
  const text = typed.toLowerCase();
  const sizePhrases = text.match(SIZE_PHRASE) ?? [];
  const named = sizePhrases.flatMap((phrase) => phrase.match(SIZE) ?? []).map(sizesCalled);
  if (ONE_SIZE.test(text)) named.push(["one-size"]);
  const price = text.match(PRICE_PHRASE)?.[1];

  return {
    sizes: named.length > 0 ? named.flat() : null,
    maxPriceMinor: price ? Math.round(Number(price) * 100) : null,
    text: [SIZE_PHRASE, ONE_SIZE, PRICE_PHRASE, FILLER]
      .reduce((rest, phrase) => rest.replace(phrase, " "), text)
      .trim(),
  };
}
