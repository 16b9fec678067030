import { accountEndpoints } from "@outlend/shared/contracts/users";
import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { LiveSocket } from "@/api/LiveSocket";
import { ACCOUNT_KEY, useAccount } from "@/hooks/auth/useAccount";
import { useServices } from "@/services/services";
import { useSignInStore } from "@/stores/signIn";
import { useApi } from "./useApi";

/** Keeps the socket open for as long as the student is signed in and not suspended. */
export function useOpenSocket(): LiveSocket {
  const api = useApi();
  const queryClient = useQueryClient();
  const { apiUrl } = useServices();
  const { suspended } = useAccount();
  const [socket] = useState(
    () =>
      new LiveSocket(apiUrl, {
        currentToken: () => useSignInStore.getState().tokens?.accessToken,
        renewIfStale: () => api.call(accountEndpoints.get, {}),
      }),
  );

  useEffect(() => {
    if (suspended) return;
    socket.start();
    const stops = [
      focusManager.subscribe((focused) => focused && socket.wake()),
      onlineManager.subscribe((online) => online && socket.wake()),
      socket.on("disconnected", (reason) => {
        if (reason.suspended) queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      socket.stop();
    };
  }, [socket, suspended, queryClient]);

  return socket;
}
