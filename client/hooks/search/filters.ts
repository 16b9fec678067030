import type { Campus } from "@outlend/shared/contracts/campuses";
import type { SavedSearch } from "@outlend/shared/contracts/saved";
import type { SearchFilters } from "@outlend/shared/contracts/search";
import type { DateRange } from "@outlend/shared/rules/dates";
import type { Colour, EventType, Size } from "@outlend/shared/rules/lists";

/** A search as the screens hold it. `toQuery` turns it into what the server takes. */
export interface Filters {
  q: string;
  eventType: EventType[];
  size: Size[];
  colour: Colour[];
  label: string[];
  campuses: Campus[];
  dates: DateRange | null;
  maxPriceMinor: number | null;
  radiusKm: number | null;
}

/** The filters that have a chip, in the order that Browse shows them. */
export const FILTER_NAMES = [
  "eventType",
  "size",
  "colour",
  "campuses",
  "dates",
  "label",
  "radiusKm",
  "maxPriceMinor",
] as const satisfies (keyof Filters)[];
export type FilterName = (typeof FILTER_NAMES)[number];

const NO_FILTERS: Filters = {
  q: "",
  eventType: [],
  size: [],
  colour: [],
  label: [],
  campuses: [],
  dates: null,
  maxPriceMinor: null,
  radiusKm: null,
};

export const OPENING_FILTERS: Filters = { ...NO_FILTERS, radiusKm: 10 };

export function cleared(name: keyof Filters): Partial<Filters> {
  return { [name]: NO_FILTERS[name] };
}

/** Filtering by campus switches the radius off, or a far campus would show nothing. */
export function atCampuses(campuses: Campus[]): Partial<Filters> {
  return { campuses, radiusKm: null };
}

/** Adds the value, or takes it out if it is there. */
export function toggled<Value>(
  values: Value[],
  value: Value,
  keyOf: (value: Value) => unknown = (itself) => itself,
): Value[] {
  const others = values.filter((other) => keyOf(other) !== keyOf(value));
  return others.length < values.length ? others : [...values, value];
}

/** Sorted, so that the same choices in any order are the same search. */
function listed<Value extends string>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? [...values].sort() : undefined;
}

export function toQuery(filters: Filters): SearchFilters {
  return {
    q: filters.q.trim() || undefined,
    eventType: listed(filters.eventType),
    size: listed(filters.size),
    colour: listed(filters.colour),
    label: listed(filters.label),
    campusId: listed(filters.campuses.map((campus) => campus.id)),
    from: filters.dates?.startDate,
    to: filters.dates?.endDate,
    maxPriceMinor: filters.maxPriceMinor ?? undefined,
    radiusKm: filters.radiusKm ?? undefined,
  };
}

export function filtersOfSaved({ filters, campuses }: SavedSearch): Filters {
  const { campusId, from, to, ...alike } = filters;
  const startDate = from ?? to;
  const dates = startDate ? { startDate, endDate: to ?? startDate } : null;
  return { ...NO_FILTERS, ...alike, campuses, dates };
}

/** Whether anything but distance narrows the search. */
export function isNarrowed(filters: Filters): boolean {
  const { radiusKm, ...others } = toQuery(filters);
  return Object.values(others).some((value) => value !== undefined);
}
