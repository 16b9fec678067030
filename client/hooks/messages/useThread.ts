import { MAX_PAGE_SIZE, type Page } from "@outlend/shared/contracts/common";
import { conversationEndpoints, type Message } from "@outlend/shared/contracts/messages";
import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { useSocket } from "@/hooks/app/useSocket";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import {
  addToThread,
  lastBeforeAnyGap,
  threadKey,
  updateInThread,
  withNewerCopies,
  type Thread,
} from "./threadCache";

/** A conversation's latest messages. Each time the socket connects, it fetches those it missed. */
export function useThread(id: string): UseQueryResult<Thread> {
  const api = useApi();
  const socket = useSocket();
  const queryClient = useQueryClient();

  /** A moderator may hide a message while its page is on the way, so the socket's copy wins. */
  async function fetchPage(from: { after?: string; cursor?: string }): Promise<Page<Message>> {
    const updated: Message[] = [];
    const stopListening = socket.on("message:update", (message) => updated.push(message));
    const query = { ...from, limit: MAX_PAGE_SIZE };
    const page = await api
      .call(conversationEndpoints.messages, { params: { id }, query })
      .finally(stopListening);
    return { ...page, results: withNewerCopies(page.results, updated) };
  }

  async function fetchLatest(): Promise<Thread> {
    const { results, nextCursor } = await fetchPage({});
    const latest = results.at(-1)?.position ?? 0;
    const known = queryClient.getQueryData<Thread>(threadKey(id))?.messages ?? [];
    const arrivedMeanwhile = known.filter(({ position }) => position > latest);
    return { messages: [...results, ...arrivedMeanwhile], earlierCursor: nextCursor };
  }

  const options = queryOptions({
    ...KEPT_OFFLINE,
    queryKey: threadKey(id),
    queryFn: fetchLatest,
    // While it is on screen, the socket keeps it current.
    staleTime: Infinity,
    refetchOnMount: "always",
  });
  const thread = useQuery(options);

  async function catchUp(): Promise<void> {
    const { messages } = await queryClient.ensureQueryData(options);
    const after = lastBeforeAnyGap(messages)?.id;
    if (!after) return queryClient.invalidateQueries(options);

    let cursor: string | undefined;
    do {
      const page = await fetchPage({ after, cursor });
      addToThread(queryClient, id, page.results);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    // A moderator may have hidden one meanwhile.
    updateInThread(queryClient, id, (await fetchPage({})).results);
  }
  useSocketEvent("connected", () => catchUp().catch(() => thread.refetch()));

  return thread;
}
