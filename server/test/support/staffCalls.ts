import supertest from "supertest";
import { aModerator } from "../builders/moderators";

/** Calls the API as this moderator. Paths start after /admin/api. */
export const asStaff = (server, moderator) =>
  supertest.agent(`${server.url}/admin/api`).set("Cookie", moderator.cookie);

export const asNewModerator = async (server) => asStaff(server, await aModerator(server));

export const auditEntries = ({ db }, action) =>
  db.selectFrom("auditLog").selectAll().where("action", "=", action).orderBy("id").execute();

export const noticesFor = ({ db }, student) =>
  db
    .selectFrom("notifications")
    .select(["title", "body"])
    .where("userId", "=", student.id)
    .execute();
