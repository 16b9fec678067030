import type { Endpoint, RequestOf, ResponseOf } from "@outlend/shared/contracts/endpoint";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { call } from "@/api/call";

export interface ReadOptions {
  refetchInterval?: number;
  staleTime?: "static";
}

/** For what is logged at every viewing, so that it isn't read again after each action. */
export const ONLY_ONCE: ReadOptions = { staleTime: "static" };

export function useRead<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: ReadOptions,
): UseQueryResult<ResponseOf<E>> {
  return useQuery({
    queryKey: [endpoint.path, request],
    queryFn: () => call(endpoint, request),
    ...options,
  });
}
