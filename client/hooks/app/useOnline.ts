import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False when the phone has no connection, or the server can't be reached over it. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
