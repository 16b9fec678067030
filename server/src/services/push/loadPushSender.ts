import type { Database } from "../../db/connection";
import { loadAdapter } from "../loadAdapter";
import { createDevicePushSender } from "./devicePushSender";
import type { PushAdapter } from "./pushAdapter";
import type { PushSender } from "./pushSender";
import { createSocketPushSender } from "./socketPushSender";

export async function loadPushSender(
  db: Database,
  moduleName: string | undefined,
): Promise<PushSender> {
  if (!moduleName) return createSocketPushSender(db);
  const adapter = await loadAdapter<PushAdapter>("PUSH_ADAPTER", moduleName, ["send"]);
  return createDevicePushSender(db, adapter);
}
