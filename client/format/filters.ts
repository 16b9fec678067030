import { MAX_SEARCH_NAME_LENGTH } from "@outlend/shared/contracts/saved";
import { COLOUR_DETAILS, EVENT_TYPE_NAMES, sizePhrase } from "@outlend/shared/rules/lists";
import {
  cleared,
  FILTER_NAMES,
  OPENING_FILTERS,
  type FilterName,
  type Filters,
} from "@/hooks/search/filters";
import { formatDateRange } from "./dates";
import { formatPrice } from "./money";

export const FILTER_TITLES: Record<FilterName, string> = {
  eventType: "Event",
  size: "Size",
  colour: "Colour",
  dates: "Free on",
  label: "Label",
  campuses: "Campus",
  radiusKm: "Distance",
  maxPriceMinor: "Price",
};

/** A filter's values in words, one for each: "Size 8", "Size 10". */
export function describeFilter(name: keyof Filters, filters: Filters, currency: string): string[] {
  const { q, dates, radiusKm, maxPriceMinor } = filters;
  switch (name) {
    case "q":
      return q.trim() ? [`“${q.trim()}”`] : [];
    case "eventType":
      return filters.eventType.map((eventType) => EVENT_TYPE_NAMES[eventType]);
    case "size":
      return filters.size.map(sizePhrase);
    case "colour":
      return filters.colour.map((colour) => COLOUR_DETAILS[colour].name);
    case "label":
      return filters.label;
    case "campuses":
      return filters.campuses.map((campus) => campus.shortName);
    case "dates":
      return dates ? [formatDateRange(dates)] : [];
    case "radiusKm":
      return radiusKm === null ? [] : [`Within ${radiusKm} km`];
    case "maxPriceMinor":
      return maxPriceMinor === null ? [] : [`Up to ${formatPrice(maxPriceMinor, currency)}`];
  }
}

export interface ActiveFilter {
  name: FilterName;
  words: string;
  /** The change that removes this one value. */
  removal: Partial<Filters>;
}

/** Each value that the student has chosen. The radius that Browse opens with isn't one. */
export function activeFilters(filters: Filters, currency: string): ActiveFilter[] {
  return FILTER_NAMES.filter((name) => filters[name] !== OPENING_FILTERS[name]).flatMap((name) => {
    const values = filters[name];
    return describeFilter(name, filters, currency).map((words, place) => ({
      name,
      words,
      removal: Array.isArray(values)
        ? { [name]: values.filter((_value, other) => other !== place) }
        : cleared(name),
    }));
  });
}

/** "“silk” · Formal · Size 10". Empty for a search that nothing narrows. */
export function nameSearch(filters: Filters, currency: string): string {
  const chosen = activeFilters(filters, currency).map((filter) => filter.words);
  const name = [...describeFilter("q", filters, currency), ...chosen].join(" · ");
  if (name.length <= MAX_SEARCH_NAME_LENGTH) return name;
  // The cut may fall on a separator, or halve an emoji.
  return `${name.slice(0, MAX_SEARCH_NAME_LENGTH - 1).replace(/[^\p{L}\p{N}]+$/u, "")}…`;
}
