import NetInfo from "@react-native-community/netinfo";
import { deploymentEndpoints } from "@outlend/shared/contracts/deployment";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Api } from "@/api/createApi";
import { useOnline } from "./useOnline";

const PROBE_MS = 4000;

/** Tells the query cache when the phone goes offline, comes back, or brings the app forward. */
export function useConnectionWatch(api: Api): void {
  const online = useOnline();

  useEffect(() => {
    // NetInfo would otherwise test the connection against a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (online) return;
    // Any call that gets through sets the app online again.
    const probe = setInterval(
      () => api.call(deploymentEndpoints.health, {}).catch(() => {}),
      PROBE_MS,
    );
    return () => clearInterval(probe);
  }, [api, online]);
}
