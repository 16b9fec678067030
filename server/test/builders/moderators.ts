import { randomUUID } from "node:crypto";
import { STAFF_COOKIE } from "../../src/middlewares/staffGuard";
import { addModerator } from "../../src/models/moderation/staff/moderators";
import { signInModerator } from "../../src/models/moderation/staff/staffSignIns";

export const STAFF_PASSWORD = "a long staff password";

/** A signed-in moderator. `asStaff` calls the API with their cookie. */
export async function aModerator(context, { email = `${randomUUID()}@example.com` } = {}) {
  await addModerator(context, email, STAFF_PASSWORD);
  const login = { email, password: STAFF_PASSWORD };
  const { moderator, token } = await signInModerator(context, login, email);
  return { ...moderator, token, cookie: `${STAFF_COOKIE}=${token}` };
}
