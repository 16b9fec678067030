import { useQueryClient } from "@tanstack/react-query";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { ACCOUNT_KEY, useAccount } from "@/hooks/auth/useAccount";
import { useStoreChanged } from "@/hooks/stores/useStoreChanged";
import { VERIFICATION_KEY } from "./useVerification";

/** Picks up a moderator's decision on the student's photos, campus or items, on any screen. */
export function useDecisionWatch(): void {
  const queryClient = useQueryClient();
  const storeChanged = useStoreChanged();
  const { verification } = useAccount();

  function readAgain(): void {
    queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY, exact: true });
    queryClient.invalidateQueries({ queryKey: VERIFICATION_KEY });
  }

  useSocketEvent("connected", () => {
    if (verification === "pending" || verification === "failed") readAgain();
  });
  useSocketEvent("notification:new", ({ data }) => {
    if (data.topic !== "account") return;
    readAgain();
    storeChanged();
  });
}
