import { swapsOf } from "@outlend/shared/rules/spelling";
import { GENERIC_WORDS } from "../names";
import type { CampusIndex, Vocabulary } from "./campusIndex";
import { COSTS } from "./costs";
import type { Posting } from "./entries";

/** A term that a typed word may have been meant as. */
interface Meaning {
  postings: Posting[];
  cost: number;
}

/** How long a word must be before it is read as a typo. */
const MIN_LETTERS = { unknown: 3, known: 4, twoTypos: 6 };
const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

function startingWith(vocabulary: Vocabulary, typed: string, cost: number): Meaning[] {
  return Array.from(vocabulary.atPrefix(typed), ([term, postings]) => ({
    postings,
    cost: term === typed ? cost : cost + COSTS.halfTyped,
  }));
}

function withinEdits(vocabulary: Vocabulary, typed: string, maxEdits: number): Meaning[] {
  return [...vocabulary.fuzzyGet(typed, maxEdits).values()]
    .filter(([, edits]) => edits > 0)
    .map(([postings, edits]) => ({ postings, cost: edits > 1 ? COSTS.twoTypos : COSTS.typo }));
}

/** The word with one letter wrong, missing or extra, short of its first and last. */
function slipsIn(word: string): string[] {
  return Array.from({ length: word.length - 2 }, (_, before) => before + 1).flatMap((at) => [
    word.slice(0, at) + word.slice(at + 1),
    ...ALPHABET.map((letter) => word.slice(0, at) + letter + word.slice(at + 1)),
    ...ALPHABET.map((letter) => word.slice(0, at) + letter + word.slice(at)),
  ]);
}

/** An `unknown` word starts nothing in the index. It is surely a slip, so more is tried for it. */
function typosFor({ words, joined }: CampusIndex, typed: string, unknown: boolean): Meaning[] {
  if (typed.length < (unknown ? MIN_LETTERS.unknown : MIN_LETTERS.known)) return [];
  const tryHard = unknown && typed.length >= MIN_LETTERS.twoTypos;
  const wholeWords = withinEdits(words, typed, tryHard ? 2 : 1);
  const halfTyped = tryHard && !wholeWords.some(({ cost }) => cost === COSTS.typo);
  // Two letters the wrong way round are one slip, but two edits to the tree.
  const starts = new Set([...swapsOf(typed), ...(halfTyped ? slipsIn(typed) : [])]);
  return [
    ...wholeWords,
    ...(tryHard ? withinEdits(joined, typed, 1) : []),
    ...[...starts].flatMap((start) => startingWith(words, start, COSTS.typo)),
  ];
}

/** Australians clip a name and add an ending: "bundy", "brissie", "freo", "st pats". */
function nicknamed({ words }: CampusIndex, typed: string): Meaning[] {
  const stem = typed.match(/^(.{2,}?(.))\2?(?:y|ie|o|s)$/)?.[1];
  if (!stem) return [];
  return Array.from(words.atPrefix(stem).values(), (postings) => ({
    postings,
    cost: COSTS.nickname,
  }));
}

/** Everything that one typed word could stand for. */
export function meaningsOf(index: CampusIndex, typed: string): Meaning[] {
  const asWords = [
    ...startingWith(index.words, typed, 0),
    ...(typed.length > 2 ? startingWith(index.joined, typed, 0) : []),
  ];
  const asInitials = typed.length > 1 ? startingWith(index.initials, typed, COSTS.initials) : [];
  // A postcode one digit out is another place, not a typo.
  const meantAsTyped = GENERIC_WORDS.has(typed) || /^\d+$/.test(typed);
  const asSlips = meantAsTyped
    ? []
    : [...typosFor(index, typed, asWords.length === 0), ...nicknamed(index, typed)];
  return [...asWords, ...asInitials, ...asSlips];
}
