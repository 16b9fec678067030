import type { ItemSummary } from "@outlend/shared/contracts/items";
import type { ReactNode } from "react";
import type { PagedQuery } from "@/api/paging";
import { Text } from "@/components/bases/Text";
import { formatOutfitCount } from "@/format/campuses";
import { useOnline } from "@/hooks/app/useOnline";
import { useFacets } from "@/hooks/search/useFacets";
import type { Search } from "@/hooks/search/useSearch";

interface Props {
  search: Search;
  results: PagedQuery<ItemSummary>;
}

export function ResultCount({ search, results }: Props): ReactNode {
  const online = useOnline();
  const facets = useFacets(search);
  const { radiusKm } = search.filters;

  function describe(): string {
    if (facets.data && !facets.isPlaceholderData) {
      const count = formatOutfitCount(facets.data.total);
      return radiusKm === null ? count : `${count} within ${radiusKm} km`;
    }
    if (!online) return results.data ? "From your last visit" : "";
    return facets.isError ? "" : "Finding outfits…";
  }

  return (
    <Text variant="subheading" aria-live="polite" className="flex-1 py-1">
      {describe()}
    </Text>
  );
}
