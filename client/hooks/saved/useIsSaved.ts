import { savedItemEndpoints } from "@outlend/shared/contracts/saved";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { useQuery } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export const SAVED_ITEMS_KEY = ["saved", "items"];
export const SAVED_IDS_KEY = [...SAVED_ITEMS_KEY, "ids"];

/** Every heart shares one call, and redraws only when its own outfit changes. */
export function useIsSaved(itemId: string): boolean {
  const api = useApi();
  const { data: saved = false } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: SAVED_IDS_KEY,
    queryFn: async () => (await api.call(savedItemEndpoints.ids, {})).itemIds,
    select: (itemIds) => itemIds.includes(itemId),
    staleTime: 5 * MINUTE_MS,
  });
  return saved;
}
