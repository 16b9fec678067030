/** Part of a pattern that matches any one of the choices. */
export function anyOf(...choices: string[]): string {
  return `(?:${choices.join("|")})`;
}

/** Part of a pattern: up to `count` words and then a space, without leaving the sentence. */
export function skipWords(count: number): string {
  return `(?:,? [\\w$]{1,20}){0,${count}} `;
}

/** Matches any of the phrases as whole words. */
export function phrases(...patterns: string[]): RegExp {
  return new RegExp(`\\b${anyOf(...patterns)}(?![a-z])`);
}

/** Lower-case and singly spaced, without accents, apostrophes, fancy letters or invisible marks. */
export function plainText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`ʼ]/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}
