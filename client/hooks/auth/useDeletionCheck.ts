import { accountEndpoints, type DeletionCheck } from "@outlend/shared/contracts/users";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

export function useDeletionCheck(): UseQueryResult<DeletionCheck> {
  const api = useApi();
  return useQuery({
    // Under the bookings' key, so that it is asked again whenever one of them changes.
    queryKey: ["bookings", "deletion-check"],
    queryFn: () => api.call(accountEndpoints.checkDeletion, {}),
    gcTime: 0,
  });
}
