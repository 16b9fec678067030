import { notificationEndpoints, type InboxEntry } from "@outlend/shared/contracts/notifications";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export function useInbox(): PagedQuery<InboxEntry> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...KEPT_OFFLINE,
    queryKey: ["notifications", "inbox"],
    queryFn: ({ pageParam }) =>
      api.call(notificationEndpoints.list, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
}
