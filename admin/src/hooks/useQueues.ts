import { overviewEndpoints, type Queues } from "@outlend/shared/contracts/moderation/overview";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRead } from "./useRead";

export function useQueues(): UseQueryResult<Queues> {
  return useRead(overviewEndpoints.queues, {}, { refetchInterval: 30_000 });
}
