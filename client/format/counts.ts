import { phoneLocale } from "./locale";

/** "1 outfit", "1,204 outfits" */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString(phoneLocale())} ${count === 1 ? one : many}`;
}
