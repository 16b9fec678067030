import { MAX_PAGE_SIZE, type Page } from "@outlend/shared/contracts/common";
import { conversationEndpoints, type Message } from "@outlend/shared/contracts/messages";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";
import { mergeMessages, threadKey, type Thread } from "./threadCache";

/** Adds the page at a thread's `earlierCursor`. */
export function useEarlierMessages(id: string): UseMutationResult<Page<Message>, ApiError, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) =>
      api.call(conversationEndpoints.messages, {
        params: { id },
        query: { cursor, limit: MAX_PAGE_SIZE },
      }),
    onSuccess: ({ results, nextCursor }, cursor) => {
      // If the thread was reloaded meanwhile, this page may no longer join on to it.
      queryClient.setQueryData<Thread>(threadKey(id), (thread) =>
        thread?.earlierCursor === cursor
          ? { messages: mergeMessages(thread.messages, results), earlierCursor: nextCursor }
          : thread,
      );
    },
    onError: (error) => showFailure(error),
  });
}
