import {
  DEFAULT_MARKET,
  deploymentEndpoints,
  type Market,
} from "@outlend/shared/contracts/deployment";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import { useQuery } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "./useApi";

/** The operator's settings, with the defaults standing in until the server has answered once. */
export function useMarket(): Omit<Market, "supportEmail"> & Partial<Market> {
  const api = useApi();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["market"],
    queryFn: () => api.call(deploymentEndpoints.market, {}),
    staleTime: HOUR_MS,
  });
  return data ?? DEFAULT_MARKET;
}
