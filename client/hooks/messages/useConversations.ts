import { conversationEndpoints, type Conversation } from "@outlend/shared/contracts/messages";
import { useInfiniteQuery } from "@tanstack/react-query";
import { CURSOR_PAGING, type PagedQuery } from "@/api/paging";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export const CONVERSATIONS_KEY = ["conversations"];
export const CONVERSATION_LIST_KEY = [...CONVERSATIONS_KEY, "list"];

export function useConversations(): PagedQuery<Conversation> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...KEPT_OFFLINE,
    queryKey: CONVERSATION_LIST_KEY,
    queryFn: ({ pageParam }) =>
      api.call(conversationEndpoints.list, { query: { cursor: pageParam } }),
  });
}
