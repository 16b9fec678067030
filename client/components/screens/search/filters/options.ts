import { formatOutfitCount } from "@/format/campuses";

/** Undefined until the counts have arrived, as when offline. */
export function countOf(
  counts: { value: string; count: number }[] | undefined,
  value: string,
): number | undefined {
  return counts && (counts.find((option) => option.value === value)?.count ?? 0);
}

/** "Size 10, 14 outfits", for a screen reader. */
export function spokenOption(name: string, count: number | undefined): string {
  return count === undefined ? name : `${name}, ${formatOutfitCount(count).toLowerCase()}`;
}
