import { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { useQuery } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { useAccount } from "@/hooks/auth/useAccount";
import { CONVERSATIONS_KEY } from "./useConversations";

export function useUnreadMessages(): number {
  const api = useApi();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: [...CONVERSATIONS_KEY, "unread"],
    queryFn: () => api.call(conversationEndpoints.unread, {}),
    enabled: !useAccount().suspended,
  });
  return data?.count ?? 0;
}
