import {
  DEFAULT_MARKET,
  deploymentEndpoints,
  type Market,
} from "@outlend/shared/contracts/deployment";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "./useApi";

export function useMarketQuery(): UseQueryResult<Market> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["market"],
    queryFn: () => api.call(deploymentEndpoints.market, {}),
    staleTime: HOUR_MS,
  });
}

/** The operator's settings, with the defaults standing in until the server has answered once. */
export function useMarket(): Omit<Market, "supportEmail"> & Partial<Market> {
  return useMarketQuery().data ?? DEFAULT_MARKET;
}
