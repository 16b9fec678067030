import { safetyEndpoints, type Contact } from "@outlend/shared/contracts/safety";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { useApi } from "@/hooks/app/useApi";

export function useContacts(): PagedQuery<Contact> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ["contacts"],
    queryFn: ({ pageParam }) =>
      api.call(safetyEndpoints.listContacts, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
}
