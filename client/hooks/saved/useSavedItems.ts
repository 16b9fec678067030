import { savedItemEndpoints, type SavedItem } from "@outlend/shared/contracts/saved";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { useOrigin } from "@/hooks/search/useOrigin";
import { SAVED_ITEMS_KEY } from "./useIsSaved";

export function useSavedItems(): PagedQuery<SavedItem> {
  const api = useApi();
  const origin = useOrigin();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...SAVED_ITEMS_KEY, "list", origin.key],
    queryFn: ({ pageParam: cursor }) =>
      api.call(savedItemEndpoints.list, { query: { ...origin.point, cursor } }),
    enabled: origin.settled,
  });
}
