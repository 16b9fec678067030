import type { Login } from "@outlend/shared/contracts/auth";
import { staffEndpoints, type Moderator } from "@outlend/shared/contracts/moderation/staff";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { call, failureOf } from "@/api/call";
import { MODERATOR_KEY } from "@/api/queryClient";

/** Null when nobody is signed in. */
export function useModerator(): UseQueryResult<Moderator | null> {
  return useQuery({
    queryKey: MODERATOR_KEY,
    queryFn: () =>
      call(staffEndpoints.me, {}).catch((error: unknown) => {
        if (failureOf(error).code === "unauthenticated") return null;
        throw error;
      }),
  });
}

export function useSignIn(): (login: Login) => Promise<void> {
  const queryClient = useQueryClient();
  return async (body) => {
    queryClient.setQueryData(MODERATOR_KEY, await call(staffEndpoints.signIn, { body }));
  };
}
