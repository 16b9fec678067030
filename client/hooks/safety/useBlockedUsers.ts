import { safetyEndpoints, type BlockedUser } from "@outlend/shared/contracts/safety";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["blocked"],
    queryFn: ({ pageParam }) =>
      api.call(safetyEndpoints.listBlocked, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
}
