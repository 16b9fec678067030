/** The same as sorting and taking `count`, without sorting the thousands that don't make it. */
export function firstInOrder<Item>(
  items: Item[],
  count: number,
  compare: (a: Item, b: Item) => number,
): Item[] {
  let kept: Item[] = [];
  let cutOff: Item | undefined;
  for (const item of items) {
    if (cutOff !== undefined && compare(item, cutOff) >= 0) continue;
    kept.push(item);
    if (kept.length === 2 * count) {
      kept = kept.sort(compare).slice(0, count);
      cutOff = kept.at(-1);
    }
  }
  return kept.sort(compare).slice(0, count);
}
