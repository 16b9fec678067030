import type { ReactNode } from "react";
import { Text } from "@/components/bases/Text";
import { formatOutfitCount } from "@/format/campuses";
import { useFacets } from "@/hooks/search/useFacets";
import type { Search } from "@/hooks/search/useSearch";

interface Props {
  search: Search;
  /** The search can't be run, so the grid shows what the phone kept of it. */
  showingKept: boolean;
}

export function ResultCount({ search, showingKept }: Props): ReactNode {
  const facets = useFacets(search);
  const { radiusKm } = search.filters;

  function describe(): string {
    if (showingKept) return "From your last visit";
    if (facets.data && !facets.isPlaceholderData) {
      const count = formatOutfitCount(facets.data.total);
      return radiusKm === null ? count : `${count} within ${radiusKm} km`;
    }
    return facets.isError || facets.isPaused ? "" : "Finding outfits…";
  }

  return (
    <Text variant="subheading" aria-live="polite" className="flex-1 py-1">
      {describe()}
    </Text>
  );
}
