import { SIZES, type Size } from "@outlend/shared/rules/lists";
import { IDLE_WORDS } from "./idleWords";

const SIZE_WORDS: Record<string, Size> = {
  small: "s",
  med: "m",
  medium: "m",
  large: "l",
  xxl: "2xl",
  xxxl: "3xl",
};

const SIZE = /(?:\d{1,2}|\b(?:x{0,3}[sl]|m|\dxl|small|med|medium|large))\b/g;
/** "size 10", "sz10", "AU 8", "size S or M", "sizes 8/10", "size 10-14". */
const SIZE_PHRASE = new RegExp(
  String.raw`\b(?:(?:sizes?|sz|au)[\s:.-]*)+${SIZE.source}(?:\s*(?:or|to|[/,-])\s*${SIZE.source})*`,
  "g",
);
const SIZE_RANGE = /(\d+)\s*(?:to|-)\s*(\d+)/;
const ONE_SIZE = /\b(?:one|free)[\s-]?size\b/;

const AMOUNT = /\d{1,5}(?:\.\d\d?)?/;
/** "under 20", "$20 or less", "up to 20 dollars a day". */
const PRICE_PHRASE = new RegExp(
  String.raw`(?:\b(?:under|below|less than|up to)\s*\p{Sc}?|(?:\bmax )?\p{Sc})${AMOUNT.source}\b` +
    String.raw`(?:\s*(?:\p{Sc}|(?:dollars|bucks|or less|or under|max|(?:a|per|/) ?day)\b))*`,
  "u",
);

export interface Phrases {
  /** Null when no size is named. */
  sizes: Size[] | null;
  maxPriceMinor: number | null;
  /** What is left, to be matched word by word. */
  text: string;
}

/** "10" is a dress size and a shoe size. */
const calledBy = (size: Size): string | undefined => size.split("-").at(-1);

export function sizesCalled(word: string): Size[] {
  return SIZES.filter((size) => size === SIZE_WORDS[word] || calledBy(size) === word);
}

function sizesIn(phrase: string): Size[] {
  const named = (phrase.match(SIZE) ?? []).flatMap(sizesCalled);
  const [, from = 0, to = 0] = phrase.match(SIZE_RANGE)?.map(Number) ?? [];
  const isBetween = (number: number): boolean => number > from && number < to;
  return [...named, ...SIZES.filter((size) => isBetween(Number(calledBy(size))))];
}

/** Takes phrases such as "size 10" and "under $20" out of what a student typed. */
export function readPhrases(typed: string): Phrases {
  const text = typed.toLowerCase().replace(/\s+/g, " ");
  const named = (text.match(SIZE_PHRASE) ?? []).map(sizesIn);
  if (ONE_SIZE.test(text)) named.push(["one-size"]);
  const price = text.match(PRICE_PHRASE)?.[0].match(AMOUNT)?.[0];

  return {
    sizes: named.length > 0 ? named.flat() : null,
    maxPriceMinor: price ? Math.round(Number(price) * 100) : null,
    text: [SIZE_PHRASE, ONE_SIZE, PRICE_PHRASE, IDLE_WORDS]
      .reduce((rest, phrase) => rest.replace(phrase, " "), text)
      .trim(),
  };
}
