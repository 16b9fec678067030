import type { ServerFrame } from "@outlend/shared/contracts/socket";
import type { Context } from "../context";
import { getMessage } from "../models/messages/messageRows";
import {
  messageChangedTopic,
  messageSentTopic,
  messagesReadTopic,
} from "../models/messages/topics";
import { pushTopic } from "../services/push/socketPushSender";
import type { Connections } from "./Connections";
import { accessChangedTopic, bookingChangedTopic } from "./userEvents";

/** Passes what any server process broadcasts on to the sockets that this one holds. */
export function forwardBroadcasts(context: Context, connections: Connections): void {
  const { broadcasts } = context;

  function sendTo(userIds: string[], frame: ServerFrame | Promise<ServerFrame>): void {
    for (const connection of connections.of(userIds)) connection.send(frame);
  }

  function sendMessageTo(
    userIds: string[],
    type: "message:new" | "message:update",
    id: string,
  ): void {
    if (connections.of(userIds).length === 0) return;
    const frame = getMessage(context, id).then((data) => ({ type, data }));
    sendTo(userIds, frame);
  }

  broadcasts.on(messageSentTopic, ({ userIds, id }) => {
    sendMessageTo(userIds, "message:new", id);
  });
  broadcasts.on(messageChangedTopic, ({ userIds, id }) => {
    sendMessageTo(userIds, "message:update", id);
  });
  broadcasts.on(messagesReadTopic, ({ userIds, ...data }) => {
    sendTo(userIds, { type: "message:read", data });
  });
  broadcasts.on(bookingChangedTopic, ({ userIds, ...data }) => {
    sendTo(userIds, { type: "booking:update", data });
  });
  broadcasts.on(pushTopic, ({ userId, ...data }) => {
    sendTo([userId], { type: "notification:new", data });
  });
  broadcasts.on(accessChangedTopic, async ({ userId }) => {
    await Promise.all(connections.of([userId]).map((connection) => connection.checkAccess()));
  });
  broadcasts.onReconnect(() => {
    for (const connection of connections.all()) connection.askToReconnect();
  });
}
