import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useSocket } from "@/hooks/app/useSocket";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { removeFromOutbox, setRefusal, useUnsentStore } from "@/stores/unsentMessages";
import { addToThread, updateInThread } from "./threadCache";
import { CONVERSATIONS_KEY } from "./useConversations";

/** A burst of messages costs one refresh. */
const SETTLE_MS = 200;

/** Keeps conversations, threads and the outbox in step with the socket, whichever screen is open. */
export function useMessageUpdates(): void {
  const socket = useSocket();
  const queryClient = useQueryClient();

  const refreshConversations = useDebouncedCallback(() => {
    queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
    // A conversation has an entry in the inbox, which is read along with it.
    queryClient.invalidateQueries({ queryKey: ["notifications"] });
  }, SETTLE_MS);
  const sendOutbox = useCallback(() => {
    for (const message of useUnsentStore.getState().outbox) {
      if (!message.refusal) socket.send({ type: "message:send", data: message });
    }
  }, [socket]);

  // At launch, the stored outbox and the socket may be ready in either order.
  useEffect(() => useUnsentStore.persist.onFinishHydration(sendOutbox), [sendOutbox]);
  useSocketEvent("connected", sendOutbox);

  useSocketEvent("connected", refreshConversations);
  useSocketEvent("message:read", refreshConversations);
  useSocketEvent("booking:update", refreshConversations);
  useSocketEvent("message:new", (message) => {
    addToThread(queryClient, message.conversationId, [message]);
    if (message.clientId) removeFromOutbox(message.clientId);
    refreshConversations();
  });
  useSocketEvent("message:update", (message) => {
    updateInThread(queryClient, message.conversationId, [message]);
    refreshConversations();
  });
  useSocketEvent("error", ({ clientId, message }) => {
    if (!clientId) return;
    setRefusal(clientId, message);
    refreshConversations();
  });
}
