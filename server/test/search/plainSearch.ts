import { rangesOverlap } from "@outlend/shared/rules/dates";
import { kilometresBetween } from "@outlend/shared/rules/distance";
import { labelKey, plainWords } from "@outlend/shared/rules/spelling";

// Search, done the obvious way in memory. Its text search knows only whole words.

const FACET_VALUES = {
  eventType: (item) => item.eventTypes,
  size: (item) => [item.size],
  colour: (item) => [item.colour],
  label: (item) => (item.labelKey ? [item.labelKey] : []),
};

const anyOf = (wanted, values) => !wanted || values.some((value) => wanted.includes(value));

function matches(item, query, origin) {
  const { title, label, colour, eventTypes, description } = item;
  const words = () => plainWords([title, label, colour, ...eventTypes, description].join(" "));
  return (
    item.status === "live" &&
    anyOf(query.eventType, eventTypes) &&
    anyOf(query.size, [item.size]) &&
    anyOf(query.colour, [colour]) &&
    anyOf(query.label?.map(labelKey), [item.labelKey]) &&
    anyOf(query.campusId, [item.campusId]) &&
    item.pricePerDayMinor <= (query.maxPriceMinor ?? Infinity) &&
    kilometresBetween(origin, item) <= (query.radiusKm ?? Infinity) &&
    !(
      query.from &&
      item.block &&
      rangesOverlap(item.block, { startDate: query.from, endDate: query.to })
    ) &&
    plainWords(query.q ?? "").every((word) => words().includes(word))
  );
}

export function plainResults(items, query, origin) {
  const firstKey = {
    nearest: (item) => kilometresBetween(origin, item),
    newest: () => 0,
    price: (item) => item.pricePerDayMinor,
  }[query.sort];
  return items
    .filter((item) => matches(item, query, origin))
    .sort(
      (a, b) =>
        firstKey(a) - firstKey(b) || b.publishedAt - a.publishedAt || (a.id < b.id ? -1 : 1),
    );
}

/** For each facet, the count of each value among the items that pass every other filter. */
export function plainCounts(items, query, origin) {
  const counts = {};
  for (const [facet, valuesOf] of Object.entries(FACET_VALUES)) {
    const others = { ...query, [facet]: undefined };
    counts[facet] = {};
    for (const value of items.filter((item) => matches(item, others, origin)).flatMap(valuesOf)) {
      counts[facet][value] = (counts[facet][value] ?? 0) + 1;
    }
  }
  return counts;
}
