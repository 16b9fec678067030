import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ACCOUNT_KEY } from "./useAccount";

/** Reads the account again as soon as any screen is refused for a suspension. */
export function useSuspensionWatch(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error") return;
        if (event.action.error.code !== "suspended") return;
        queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY, exact: true });
      }),
    [queryClient],
  );
}
