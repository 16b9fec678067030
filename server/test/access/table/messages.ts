import { randomUUID } from "node:crypto";
import { blockUser } from "../../../src/models/safety/blockUser";
import { anAnsweredConversation } from "../../builders/messages";
import { aNotice } from "../../builders/notices";
import { aStudent } from "../../builders/students";
import { about, having, own, row, STUDENTS, VERIFIED } from "./access";
import { anothersItem, lent } from "./bookings";

export const aChat = ({ server, owner }) => anAnsweredConversation(server, { lister: owner });
const aClassmate = ({ server }) => aStudent(server);

async function aBlockedClassmate(scene) {
  const classmate = await aClassmate(scene);
  await blockUser(scene.server, scene.owner.id, classmate.id);
  return classmate;
}

async function anInboxEntry({ server, owner }) {
  await aNotice(server, owner);
  const entries = server.db.selectFrom("notifications").where("userId", "=", owner.id);
  return entries.select("id").executeTakeFirstOrThrow();
}

export const MESSAGE_ROUTES = {
  "GET /conversations": row(STUDENTS, having(aChat)),
  "GET /conversations/unread": row(STUDENTS),
  "POST /conversations": row(VERIFIED, async (scene) => ({
    body: { itemId: (await anothersItem(scene)).id },
  })),
  "POST /bookings/:id/conversation": row(own(VERIFIED), about(lent("requested"))),
  "GET /conversations/:id": row(own(STUDENTS), about(aChat)),
  "GET /conversations/:id/messages": row(own(STUDENTS), about(aChat)),

  "POST /reports": row(own(STUDENTS), async (scene) => {
    const { reply } = await anAnsweredConversation(scene.server, { borrower: scene.owner });
    return {
      body: { kind: "message", targetId: reply.id, reason: "scam", details: "It felt off." },
    };
  }),
  "GET /me/contacts": row(STUDENTS, having(aChat)),
  "GET /me/blocked-users": row(STUDENTS, having(aBlockedClassmate)),
  "PUT /me/blocked-users/:id": row(STUDENTS, about(aClassmate)),
  "DELETE /me/blocked-users/:id": row(STUDENTS, about(aBlockedClassmate)),

  "GET /notifications": row(STUDENTS, having(anInboxEntry)),
  "GET /notifications/unread": row(STUDENTS),
  "POST /notifications/read": row(STUDENTS, having(anInboxEntry)),
  "POST /notifications/:id/read": row(own(STUDENTS), about(anInboxEntry)),
  "GET /me/notification-choices": row(STUDENTS),
  "PUT /me/notification-choices": row(STUDENTS, { body: { mutedTopics: ["messages"] } }),
  "PUT /me/device": row(STUDENTS, () => ({ body: { platform: "ios", token: randomUUID() } })),
};
