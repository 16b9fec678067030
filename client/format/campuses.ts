import { formatCount } from "./counts";

export function formatOutfitCount(count: number): string {
  return count === 0 ? "No outfits" : formatCount(count, "outfit");
}
