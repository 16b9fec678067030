import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useSocket, useSocketConnected } from "@/hooks/app/useSocket";

/** Reports messages up to `position` as read, but only while the thread is in front of the user. */
export function useMarkRead(conversationId: string, position: number | undefined): void {
  const socket = useSocket();
  const connected = useSocketConnected();
  const onScreen = useIsFocused();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const reading = connected && onScreen && appInFront;

  useEffect(() => {
    if (!reading || position === undefined) return;
    socket.send({ type: "message:read", data: { conversationId, position } });
  }, [socket, reading, conversationId, position]);
}
