import type { Account } from "@outlend/shared/contracts/users";
import { verificationEndpoints, type Verification } from "@outlend/shared/contracts/verification";
import { useQuery, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { ACCOUNT_KEY } from "@/hooks/auth/useAccount";

export const VERIFICATION_KEY = ["verification"];

/** The guard and the other screens read the status from the account. */
export function copyStatusToAccount(queryClient: QueryClient, { status }: Verification): void {
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    (account) => account && { ...account, verification: status },
  );
}

export function useVerification(): UseQueryResult<Verification> {
  const api = useApi();
  return useQuery({
    queryKey: VERIFICATION_KEY,
    staleTime: 0,
    async queryFn({ client }) {
      const verification = await api.call(verificationEndpoints.get, {});
      copyStatusToAccount(client, verification);
      return verification;
    },
  });
}
