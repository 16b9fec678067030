/** Lower-case words without accents or punctuation: "St Mary’s Collège" gives st, marys, college. */
export function plainWords(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʼ]/gu, "")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Spellings of a label that differ in case, accents, spaces or punctuation share one key. */
export function labelKey(label: string): string {
  return plainWords(label)
    .filter((word) => word !== "and")
    .join("");
}

/** The word with each pair of neighbouring letters the other way round: "slik" gives "silk". */
export function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ).filter((swapped) => swapped !== word);
}
