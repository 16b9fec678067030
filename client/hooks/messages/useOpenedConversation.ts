import { conversationEndpoints } from "@outlend/shared/contracts/messages";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { conversationKey } from "./useConversation";

export type ConversationSubject = { itemId: string } | { bookingId: string };

/** The id of the conversation about an item or a booking. The server starts one if there is none. */
export function useOpenedConversation(subject: ConversationSubject): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: ["conversation-about", subject],
    queryFn: async ({ client }) => {
      const conversation = await ("bookingId" in subject
        ? api.call(conversationEndpoints.startForBooking, { params: { id: subject.bookingId } })
        : api.call(conversationEndpoints.start, { body: { itemId: subject.itemId } }));
      client.setQueryData(conversationKey(conversation.id), conversation);
      return conversation.id;
    },
    staleTime: "static",
  });
}
