/** Some of an entry's words, as one bit for each position. A search combines thousands of them. */
export type WordSet = number;

export function wordsAt(...positions: number[]): WordSet {
  return positions.reduce((set, position) => set | (1 << position), 0);
}

export function without(set: WordSet, others: WordSet): WordSet {
  return set & ~others;
}

export function firstOf(set: WordSet): WordSet {
  return set & -set;
}

/** Every position from the set's first word to its last. */
export function spanOf(set: WordSet): WordSet {
  return set === 0 ? 0 : (1 << (32 - Math.clz32(set))) - firstOf(set);
}

export function sizeOf(set: WordSet): number {
  return set === 0 ? 0 : 1 + sizeOf(without(set, firstOf(set)));
}

export function pickWords(words: string[], set: WordSet): string[] {
  return words.filter((_, position) => set & wordsAt(position));
}
