import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { Sort } from "@outlend/shared/contracts/search";
import { hashKey, queryOptions, skipToken, type QueryClient } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useSearchStore } from "@/stores/search";
import { toQuery, type Filters } from "./filters";

const KEPT_SEARCHES = 5;
export const KEPT_RESULTS = 60;
/** The saved outfits are kept as if they were one more search. */
export const KEPT_SAVED_KEY = "saved";

export interface KeptSearch {
  key: string;
  results: ItemSummary[];
}

/** The results that stay on the phone through a restart, latest search first. */
export const keptSearchesQuery = queryOptions<KeptSearch[]>({
  ...KEPT_OFFLINE,
  queryKey: ["search", "kept"],
  queryFn: skipToken,
});

/** It leaves the origin out, which may be different or unknown after a restart. */
export function keptKeyOf({ filters, sort }: { filters: Filters; sort: Sort }): string {
  return hashKey([toQuery(filters), sort]);
}

/** Keeps the latest few searches, and always the saved outfits and the opening search. */
export function withLatest(kept: KeptSearch[], { key, results }: KeptSearch): KeptSearch[] {
  const alwaysKept = [KEPT_SAVED_KEY, keptKeyOf(useSearchStore.getInitialState())];
  // Distances go stale as the student moves, and a few of them would give away where they were.
  const undistanced = results.slice(0, KEPT_RESULTS).map((item) => ({ ...item, distanceKm: null }));
  return [{ key, results: undistanced }, ...kept.filter((other) => other.key !== key)].filter(
    (search, place) => place < KEPT_SEARCHES || alwaysKept.includes(search.key),
  );
}

/** For when they may hold outfits that the student must no longer see. */
export function forgetKeptResults(queryClient: QueryClient): void {
  queryClient.setQueryData(keptSearchesQuery.queryKey, []);
}
