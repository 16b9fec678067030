import { itemEndpoints, type Item } from "@outlend/shared/contracts/items";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { useOrigin } from "@/hooks/search/useOrigin";

export function useItem(id: string): UseQueryResult<Item> {
  const api = useApi();
  const origin = useOrigin();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["item", id],
    queryFn: () => api.call(itemEndpoints.get, { params: { id }, query: origin.point ?? {} }),
    enabled: origin.settled,
  });
}
