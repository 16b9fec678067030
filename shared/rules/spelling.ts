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
