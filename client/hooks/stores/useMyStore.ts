import { storeEndpoints, type OwnStore } from "@outlend/shared/contracts/stores";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export const MY_STORE_KEY = ["my-store", "details"];

/** Null until the student sets one up. */
export function useMyStore(): UseQueryResult<OwnStore | null> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: MY_STORE_KEY,
    queryFn: () => api.call(storeEndpoints.mine, {}),
  });
}
