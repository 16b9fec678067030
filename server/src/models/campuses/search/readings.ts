import { plainWords } from "@outlend/shared/rules/spelling";
import { FILLER_WORDS } from "../names";
import { STATES } from "../states";
import type { CampusIndex } from "./campusIndex";

const MAX_WORDS = 12;
const MAX_LETTERS = 40;
const MAX_READINGS = 5;

/** As in "i go to the main campus". */
const CHATTER = new Set(["i", "im", "am", "go", "to", "my", "study", "from", "near", "main"]);

const STATE_NAMES = STATES.map(({ name, code }) => ({
  name: ` ${name.toLowerCase()} `,
  code: ` ${code.toLowerCase()} `,
}));

function startsAWord({ words }: CampusIndex, text: string): boolean {
  return !words.atPrefix(text).keys().next().done;
}

/** "U.N.S.W." is one word. */
function joinLetters(words: string[]): string[] {
  return words
    .join(" ")
    .replace(/(?<=(?:^| )\p{L}) (?=\p{L}(?: |$))/gu, "")
    .split(" ");
}

function withoutChatter(words: string[]): string[] {
  if (!words.some((word) => CHATTER.has(word))) return words;
  return words.filter((word) => !CHATTER.has(word) && !FILLER_WORDS.has(word));
}

/** A place has its state's code, and a name spells it out: "uni of nsw", "kew victoria". */
function rewriteStates(words: string[], from: "name" | "code", to: "name" | "code"): string[] {
  let text = ` ${words.join(" ")} `;
  for (const state of STATE_NAMES) text = text.replace(state[from], state[to]);
  return plainWords(text);
}

/** "north lakes" may be Northlakes. */
function joinPairs(index: CampusIndex, words: string[]): string[][] {
  return words.slice(1).flatMap((second, at) => {
    const pair = words[at] + second;
    return startsAWord(index, pair) ? [[...words.slice(0, at), pair, ...words.slice(at + 2)]] : [];
  });
}

/** Splits "sydneygirlshigh" or "melbuni" into the fewest pieces, whole words before starts of words. */
function splitRunOn(index: CampusIndex, word: string): string[] {
  if (startsAWord(index, word)) return [word];

  const splits = new Map([[0, { pieces: [] as string[], cost: 0 }]]);
  for (let from = 0; from < word.length; from += 1) {
    const before = splits.get(from);
    for (let to = from + 2; before && to <= word.length; to += 1) {
      const piece = word.slice(from, to);
      if (!startsAWord(index, piece)) break;
      const whole = index.words.has(piece);
      const cost = before.cost + (whole ? 2 : 3);
      if ((whole || piece.length > 2) && cost < (splits.get(to)?.cost ?? Infinity)) {
        splits.set(to, { pieces: [...before.pieces, piece], cost });
      }
    }
  }
  return splits.get(word.length)?.pieces ?? [word];
}

/** The ways to read a query as a list of words, starting with the way it was typed. */
export function readingsOf(index: CampusIndex, query: string): string[][] {
  const typed = plainWords(query)
    .slice(0, MAX_WORDS)
    .map((word) => word.slice(0, MAX_LETTERS));
  if (typed.length === 0) return [];

  const readings = [
    typed,
    joinLetters(typed),
    withoutChatter(typed),
    rewriteStates(typed, "name", "code"),
    rewriteStates(typed, "code", "name"),
    typed.flatMap((word) => splitRunOn(index, word)).slice(0, MAX_WORDS),
    ...joinPairs(index, typed),
  ];
  const distinct = new Map(readings.map((words) => [words.join(" "), words]));
  return [...distinct.values()].slice(0, MAX_READINGS);
}
