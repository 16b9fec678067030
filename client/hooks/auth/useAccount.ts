import { accountEndpoints, type Account } from "@outlend/shared/contracts/users";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { useSignInStore } from "@/stores/signIn";

export const ACCOUNT_KEY = ["account"];

/** For parts that also show while signed out, when it has no data. */
export function useAccountQuery(): UseQueryResult<Account> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.call(accountEndpoints.get, {}),
    enabled: useSignInStore((state) => state.tokens !== null),
  });
}

export const AccountContext = createContext<Account | null>(null);

/** The signed-in student. The main layout has loaded it before any of its screens shows. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount needs <SignedInFrame> above it");
  return account;
}
