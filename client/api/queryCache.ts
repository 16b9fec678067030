import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS } from "@outlend/shared/rules/dates";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import type { ApiError } from "./ApiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    queryMeta: { keptOffline?: boolean };
  }
}

const OFFLINE_MS = 7 * DAY_MS;

/** Spread into a query's options to keep its answer on the phone, through restarts. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: OFFLINE_MS };

export function createPersistOptions(): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "outlend.cache" }),
    maxAge: OFFLINE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // Also after a failed refresh, which is just when the old answer is wanted.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        retry: (failures, error) => error.code === "offline" && failures < 2,
      },
      // An action fails at once when offline; it is never sent later as a surprise.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
