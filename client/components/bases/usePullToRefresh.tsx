import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useColours } from "@/hooks/app/useColours";
import { useOnline } from "@/hooks/app/useOnline";

/** A scroll view's `refreshControl`. It spins for a pull, but not for a background refresh. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { brand } = useColours();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = (): void => {
    setPulled(true);
    refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={onRefresh}
      tintColor={brand}
      colors={[brand]}
    />
  );
}
