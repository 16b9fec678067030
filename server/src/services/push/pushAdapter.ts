import type { Device } from "@outlend/shared/contracts/notifications";

export interface PushMessage {
  title: string;
  body: string;
  /** Pass it on as the push's data. `id` stays the same on a retry, so it suits a collapse key. */
  data: Record<string, string>;
}

/** What the module named by PUSH_ADAPTER provides: the operator's way to reach a closed app. */
export interface PushAdapter {
  /** Rejects to have the push tried again. After "unregistered", the token is forgotten. */
  send(device: Device, message: PushMessage): Promise<"sent" | "unregistered">;
}
