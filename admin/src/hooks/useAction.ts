import type { Endpoint, RequestOf, ResponseOf } from "@outlend/shared/contracts/endpoint";
import { overviewEndpoints } from "@outlend/shared/contracts/moderation/overview";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useNavigate } from "react-router";
import { call, failureOf } from "@/api/call";
import { useToast } from "./useToast";

interface Outcome {
  done: string;
  /** Where to go once it is done. Without it, the open page is read again. */
  goTo?: string;
}

export function useAction<E extends Endpoint>(
  endpoint: E,
  { done, goTo }: Outcome,
): UseMutationResult<ResponseOf<E>, Error, RequestOf<E>> {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const toast = useToast();

  return useMutation({
    mutationFn: (request) => call(endpoint, request),
    async onSuccess() {
      toast({ tone: "safety", message: done });
      if (!goTo) return queryClient.invalidateQueries();
      await navigate(goTo);
      await queryClient.invalidateQueries({ queryKey: [overviewEndpoints.queues.path] });
    },
    async onError(error) {
      const { code, message } = failureOf(error);
      const someoneGotThereFirst = code === "conflict" || code === "not_found";
      if (!someoneGotThereFirst) return;
      toast({ tone: "warning", message });
      await queryClient.invalidateQueries();
    },
  });
}
