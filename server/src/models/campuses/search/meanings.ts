import { swapsOf } from "@outlend/shared/rules/spelling";
import { FILLER_WORDS, GENERIC_WORDS } from "../names";
import { startsAWord, type CampusIndex } from "./campusIndex";
import { COSTS } from "./costs";

type Meaning = [term: string, cost: number];

function startingWith({ terms }: CampusIndex, start: string, cost: number): Meaning[] {
  return Array.from(terms.atPrefix(start).keys(), (term) => [
    term,
    term === start ? cost : cost + COSTS.halfTyped,
  ]);
}

/** Two letters start too many initials to be read as half-typed ones. */
function asInitials(index: CampusIndex, typed: string): Meaning[] {
  const initials = typed.toUpperCase();
  return initials.length > 2
    ? startingWith(index, initials, COSTS.initials)
    : [[initials, COSTS.initials]];
}

/** A word that starts nothing in the index is surely a slip, so more is tried for it. */
function typosAllowedIn(index: CampusIndex, typed: string): number {
  if (startsAWord(index, typed)) return typed.length >= 4 ? 1 : 0;
  return Math.min(Math.floor(typed.length / 3), 2);
}

function asTypo(index: CampusIndex, typed: string): Meaning[] {
  const allowed = typosAllowedIn(index, typed);
  if (allowed === 0) return [];
  const misspelt = Array.from(
    index.terms.fuzzyGet(typed, allowed),
    ([term, [, edits]]): Meaning => [term, edits > 1 ? COSTS.twoTypos : COSTS.typo],
  );
  // Two letters the wrong way round are one slip, but two edits to the tree.
  const swapped = swapsOf(typed).flatMap((start) => startingWith(index, start, COSTS.typo));
  return [...misspelt, ...swapped];
}

/** Australians clip a name and add an ending: "bundy", "brissie", "freo", "st pats". */
function asNickname({ terms }: CampusIndex, typed: string): Meaning[] {
  const stem = typed.match(/^(.{2,}?(.))\2?(?:y|ie|o|s)$/)?.[1];
  return stem ? Array.from(terms.atPrefix(stem).keys(), (term) => [term, COSTS.nickname]) : [];
}

/** The terms that one typed word could stand for, each at its least cost. */
export function meaningsOf(index: CampusIndex, typed: string): Map<string, number> {
  // "High" isn't the start of Highvale, though "and" may be the start of Andrew's.
  if (GENERIC_WORDS.has(typed) && !FILLER_WORDS.has(typed)) return new Map([[typed, 0]]);
  // A postcode one digit out is another place, not a typo.
  const isNumber = /^\d+$/.test(typed);
  const meanings = [
    ...startingWith(index, typed, 0),
    ...asInitials(index, typed),
    ...(isNumber ? [] : [...asTypo(index, typed), ...asNickname(index, typed)]),
  ];

  const costs = new Map<string, number>();
  for (const [term, cost] of meanings) costs.set(term, Math.min(cost, costs.get(term) ?? cost));
  return costs;
}
