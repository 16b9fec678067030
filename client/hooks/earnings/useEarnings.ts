import { earningsEndpoints, type Earnings } from "@outlend/shared/contracts/earnings";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";

export function useEarnings(): UseQueryResult<Earnings> {
  const api = useApi();
  return useQuery({
    queryKey: ["earnings", "totals"],
    queryFn: () => api.call(earningsEndpoints.get, {}),
  });
}
