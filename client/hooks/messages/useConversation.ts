import { conversationEndpoints, type Conversation } from "@outlend/shared/contracts/messages";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { allResults } from "@/api/paging";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { CONVERSATION_LIST_KEY, CONVERSATIONS_KEY } from "./useConversations";

export const conversationKey = (id: string): string[] => [...CONVERSATIONS_KEY, id];

export function useConversation(id: string): UseQueryResult<Conversation> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: conversationKey(id),
    queryFn: () => api.call(conversationEndpoints.get, { params: { id } }),
    initialData: () =>
      allResults<Conversation>(queryClient.getQueryData(CONVERSATION_LIST_KEY)).find(
        (listed) => listed.id === id,
      ),
    staleTime: 0,
  });
}
