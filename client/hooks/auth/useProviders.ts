import { socialEndpoints, type Provider } from "@outlend/shared/contracts/socialSignIn";
import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { useServices } from "@/services/services";

/** The operator's issuers that work on this phone. None until the server has answered. */
export function useProviders(): Provider[] {
  const api = useApi();
  const { socialSignIn } = useServices();
  const { data } = useQuery({
    queryKey: ["providers"],
    queryFn: () => api.call(socialEndpoints.providers, {}),
  });
  return data?.results.filter(socialSignIn.supports) ?? [];
}
