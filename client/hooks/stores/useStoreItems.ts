import type { ItemSummary } from "@outlend/shared/contracts/items";
import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOrigin } from "@/hooks/search/useOrigin";

export function useStoreItems(id: string): PagedQuery<ItemSummary> {
  const api = useApi();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["store", id, "items", origin.key],
    queryFn: ({ pageParam: cursor }) =>
      api.call(storeEndpoints.items, { params: { id }, query: { ...origin.point, cursor } }),
    enabled: origin.settled,
  });
}
