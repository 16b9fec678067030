import { plainWords } from "@outlend/shared/rules/spelling";
import { STATES } from "../states";
import { startsAWord, type CampusIndex } from "./campusIndex";

const MAX_REWRITES = 4;
const MAX_RUN_ON_WORDS = 4;

/** "U.N.S.W." is one word. */
function joinLetters(words: string[]): string[] {
  return plainWords(words.join(" ").replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, ""));
}

/** A place has its state's code, and a name spells it out: "kew victoria", "uni of nsw". */
function rewriteStates(words: string[], from: "name" | "code", to: "name" | "code"): string[] {
  let text = ` ${words.join(" ")} `;
  for (const state of STATES) {
    text = text.replace(` ${state[from].toLowerCase()} `, ` ${state[to]} `);
  }
  return plainWords(text);
}

/** "sydneygirlshigh" or "melbuni" as words and starts of words, trying the longest first. */
function splitRunOn(index: CampusIndex, text: string, maxWords: number): string[] | undefined {
  const isWord = (piece: string): boolean =>
    piece.length > 2 ? startsAWord(index, piece) : index.terms.has(piece);
  if (isWord(text)) return [text];
  if (maxWords === 1) return undefined;

  for (let at = text.length - 2; at >= 2; at -= 1) {
    const first = text.slice(0, at);
    const rest = isWord(first) && splitRunOn(index, text.slice(at), maxWords - 1);
    if (rest) return [first, ...rest];
  }
  return undefined;
}

/** "north lakes" may be Northlakes. So may "nort lakse", since those aren't both words. */
function joinPairs(index: CampusIndex, words: string[]): string[][] {
  return words.slice(1).flatMap((_, at) => {
    const pair = words.slice(at, at + 2);
    const joined = pair.join("");
    const likely = startsAWord(index, joined) || !pair.every((word) => index.terms.has(word));
    return likely ? [[...words.slice(0, at), joined, ...words.slice(at + 2)]] : [];
  });
}

/** Other ways to read the typed words. */
export function rewritesOf(index: CampusIndex, typed: string[]): string[][] {
  return [
    joinLetters(typed),
    rewriteStates(typed, "name", "code"),
    rewriteStates(typed, "code", "name"),
    typed.flatMap((word) => splitRunOn(index, word, MAX_RUN_ON_WORDS) ?? word),
    ...joinPairs(index, typed),
  ]
    .filter((words) => words.join(" ") !== typed.join(" "))
    .slice(0, MAX_REWRITES);
}
