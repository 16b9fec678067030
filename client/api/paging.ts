import type { Page } from "@outlend/shared/contracts/common";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

/** Spread into `useInfiniteQuery` for any list, and pass its `pageParam` as the cursor. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Result>(page: Page<Result>): string | null => page.nextCursor,
};

export type PagedQuery<Result> = UseInfiniteQueryResult<InfiniteData<Page<Result>>>;

export function allResults<Result>(data: InfiniteData<Page<Result>> | undefined): Result[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}
