import type { SearchQuery, Sort } from "@outlend/shared/contracts/search";
import { useSearchStore } from "@/stores/search";
import { toQuery, type Filters } from "./filters";
import { useOrigin, type Origin } from "./useOrigin";

export interface Search {
  filters: Filters;
  sort: Sort;
  origin: Origin;
  /** The filters and the origin, as the server takes them. */
  query: SearchQuery;
  /** The same for a query key, which holds no coordinates. */
  key: object;
}

/** Browse's search as it is run, with any `change` that the filter sheet has yet to apply. */
export function useSearch(change?: Partial<Filters>): Search {
  const chosenFilters = useSearchStore((state) => state.filters);
  const chosenSort = useSearchStore((state) => state.sort);
  const origin = useOrigin();

  const nowhere = origin.settled && !origin.point;
  const filters = { ...chosenFilters, ...change, ...(nowhere && { radiusKm: null }) };
  const query = toQuery(filters);
  return {
    filters,
    sort: nowhere && chosenSort === "nearest" ? "newest" : chosenSort,
    origin,
    query: { ...query, ...origin.point },
    key: { ...query, origin: origin.key },
  };
}
