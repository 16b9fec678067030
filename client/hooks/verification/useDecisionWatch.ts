import { useQueryClient } from "@tanstack/react-query";
import { useSocketEvent } from "@/hooks/app/useSocketEvent";
import { ACCOUNT_KEY, useAccount } from "@/hooks/auth/useAccount";
import { VERIFICATION_KEY } from "./useVerification";

/** Picks up a moderator's decision on the student's photos, whichever screen is open. */
export function useDecisionWatch(): void {
  const queryClient = useQueryClient();
  const { verification } = useAccount();

  function readAgain(): void {
    if (verification !== "pending" && verification !== "failed") return;
    queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY, exact: true });
    queryClient.invalidateQueries({ queryKey: VERIFICATION_KEY });
  }

  useSocketEvent("connected", readAgain);
  useSocketEvent("notification:new", ({ data }) => {
    if (data.topic === "account") readAgain();
  });
}
