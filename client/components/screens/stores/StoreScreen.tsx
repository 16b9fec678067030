import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { usePublicStore } from "@/hooks/stores/usePublicStore";
import { StorePage } from "./StorePage";

export function StoreScreen(): ReactNode {
  const store = usePublicStore(useLocalSearchParams<{ id: string }>().id);
  // A store that has since been blocked or closed mustn't linger from the cache.
  if (store.data && store.error?.code !== "not_found") return <StorePage store={store.data} />;
  return <NotLoadedScreen title="Store" query={store} />;
}
