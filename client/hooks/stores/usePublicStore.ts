import { storeEndpoints, type PublicStore } from "@outlend/shared/contracts/stores";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

export function usePublicStore(id: string): UseQueryResult<PublicStore> {
  const api = useApi();
  return useQuery({
    queryKey: ["store", id],
    queryFn: () => api.call(storeEndpoints.get, { params: { id } }),
  });
}
