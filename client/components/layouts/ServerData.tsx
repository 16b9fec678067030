import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { createApi } from "@/api/createApi";
import { createPersistOptions, createQueryClient } from "@/api/queryCache";
import { ApiContext } from "@/hooks/app/useApi";
import { useConnectionWatch } from "@/hooks/app/useConnectionWatch";
import { useServices } from "@/services/services";
import { onSignOut } from "@/stores/signIn";

/** Gives hooks the API and the cache of its answers, and empties that cache on sign-out. */
export function ServerData({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createApi(services));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useConnectionWatch(api);
  useEffect(
    () =>
      onSignOut(() => {
        queryClient.clear();
        persistOptions.persister.removeClient();
        Image.clearDiskCache();
      }),
    [queryClient, persistOptions],
  );

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
}
