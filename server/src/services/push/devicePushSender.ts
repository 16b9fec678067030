import type { Device } from "@outlend/shared/contracts/notifications";
import type { Database } from "../../db/connection";
import { withTimeLimit } from "../../timeLimit";
import type { PushAdapter, PushMessage } from "./pushAdapter";
import type { PushSender } from "./pushSender";
import { createSocketPushSender } from "./socketPushSender";

export const PUSH_LIMIT_MS = 10_000;

/** Reaches open apps over the socket, and each signed-in phone through the operator's adapter. */
export function createDevicePushSender(db: Database, adapter: PushAdapter): PushSender {
  const socket = createSocketPushSender(db);

  async function sendTo(device: Device, message: PushMessage): Promise<void> {
    if ((await withTimeLimit(PUSH_LIMIT_MS, adapter.send(device, message))) === "unregistered") {
      await db.deleteFrom("devices").where("token", "=", device.token).execute();
    }
  }

  return {
    reachesClosedApps: true,
    async send(userId, title, body, data) {
      await socket.send(userId, title, body, data);
      const devices = await db
        .selectFrom("devices")
        .innerJoin("signIns", "signIns.id", "devices.signInId")
        .select(["devices.platform", "devices.token"])
        .where("signIns.userId", "=", userId)
        .execute();
      await Promise.all(devices.map((device) => sendTo(device, { title, body, data })));
    },
  };
}
