import { useEffect, useEffectEvent } from "react";
import type { SocketEvents } from "@/api/LiveSocket";
import { useSocket } from "./useSocket";

/** Listens while mounted. Events are missed while the socket is down, so refetch on `connected`. */
export function useSocketEvent<Type extends keyof SocketEvents>(
  type: Type,
  listener: (data: SocketEvents[Type]) => void,
): void {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(type, (data) => onEvent(data)), [socket, type]);
}
