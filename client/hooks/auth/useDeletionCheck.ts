import { accountEndpoints } from "@outlend/shared/contracts/users";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

export function useDeletionCheck(): UseQueryResult<{ obstacle: string | null }> {
  const api = useApi();
  return useQuery({
    queryKey: ["deletion-check"],
    queryFn: () => api.call(accountEndpoints.checkDeletion, {}),
    gcTime: 0,
  });
}
