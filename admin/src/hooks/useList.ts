import type { Page } from "@outlend/shared/contracts/common";
import type { Endpoint, RequestOf, ResponseOf } from "@outlend/shared/contracts/endpoint";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { call } from "@/api/call";
import type { ReadOptions } from "./useRead";

export type List<Row> = UseInfiniteQueryResult<Row[]>;

type RowOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Row> ? Row : never;

/** A list that the server pages. Its data is every row loaded so far. */
export function useList<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & { query: object },
  options?: ReadOptions,
): List<RowOf<E>> {
  return useInfiniteQuery({
    queryKey: [endpoint.path, request],
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...request, query: { ...request.query, cursor } }) as Promise<
        Page<RowOf<E>>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
    ...options,
  });
}
