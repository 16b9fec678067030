import { savedItemEndpoints, type SavedItem } from "@outlend/shared/contracts/saved";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";
import { KEPT_SAVED_KEY } from "@/hooks/search/keptResults";
import { useKeptOutfits, type KeptOutfits } from "@/hooks/search/useKeptOutfits";
import { useOrigin } from "@/hooks/search/useOrigin";
import { SAVED_ITEMS_KEY } from "./useIsSaved";

export function useSavedItems(): KeptOutfits<SavedItem> {
  const api = useApi();
  const origin = useOrigin();
  const saved = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...SAVED_ITEMS_KEY, "list", origin.key],
    queryFn: ({ pageParam: cursor }) =>
      api.call(savedItemEndpoints.list, { query: { ...origin.point, cursor } }),
    enabled: origin.settled,
  });
  return useKeptOutfits(KEPT_SAVED_KEY, saved);
}
