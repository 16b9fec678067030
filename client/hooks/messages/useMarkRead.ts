import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useSocket } from "@/hooks/app/useSocket";

/** Reports messages up to `position` as read, but only while the thread is in front of the user. */
export function useMarkRead(conversationId: string, position: number | undefined): void {
  const socket = useSocket();
  const onScreen = useIsFocused();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const reading = onScreen && appInFront;

  useEffect(() => {
    if (!reading || position === undefined) return;
    const report = (): void =>
      socket.send({ type: "message:read", data: { conversationId, position } });
    report();
    return socket.on("connected", report);
  }, [socket, reading, conversationId, position]);
}
