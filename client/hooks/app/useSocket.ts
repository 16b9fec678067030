import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { LiveSocket } from "@/api/LiveSocket";

export const SocketContext = createContext<LiveSocket | null>(null);

export function useSocket(): LiveSocket {
  const socket = use(SocketContext);
  if (!socket) throw new Error("useSocket needs <LiveUpdates> above it");
  return socket;
}

export function useSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [socket.on("connected", onChange), socket.on("disconnected", onChange)];
      return () => stops.forEach((stop) => stop());
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
