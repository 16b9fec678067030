import { randomUUID } from "node:crypto";
import { hashPassword } from "../../src/models/auth/passwords";
import { startSignIn } from "../../src/models/auth/signIns";

export const PASSWORD = "a long password";

/** A signed-in, verified adult. Overrides are columns of `users`. */
export async function aStudent(context, overrides = {}) {
  const now = context.clock.now();
  const { id } = await context.db
    .insertInto("users")
    .values({
      email: `${randomUUID()}@example.com`,
      passwordHash: await hashPassword(context.settings, PASSWORD),
      displayName: "Mia Nguyen",
      dob: "2005-03-14",
      verification: "verified",
      acceptedTermsAt: now,
      createdAt: now,
      ...overrides,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  const { user, ...tokens } = await startSignIn(context, id);
  return { ...user, ...tokens };
}
