import type { Login } from "@outlend/shared/contracts/auth";
import type { Moderator, StaffPasswordChange } from "@outlend/shared/contracts/moderation/staff";
import { HOUR_MS, later, MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../../context";
import { invalidField, Refusal } from "../../../refusal";
import { restoreAllowance, spendAllowance, type Allowance } from "../../auth/allowances";
import { hashPassword, passwordMatches } from "../../auth/passwords";
import { fingerprint, newSecret } from "../../auth/secrets";
import { audited } from "../audit";

export const STAFF_SIGN_IN_MS = 12 * HOUR_MS;

const WAIT = { windowMs: 15 * MINUTE_MS, message: "Too many tries. Wait 15 minutes." };
export const TRIES_BY_EMAIL: Allowance = { ...WAIT, name: "staff-password", limit: 5 };
export const TRIES_BY_ADDRESS: Allowance = { ...WAIT, name: "staff-address", limit: 30 };

export interface SignedInModerator extends Moderator {
  tokenHash: string;
}

async function findByPassword(context: Context, login: Login): Promise<Moderator | null> {
  const { email, password } = login;
  await spendAllowance(context, TRIES_BY_EMAIL, email);
  const moderator = await context.db
    .selectFrom("moderators")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .where("removedAt", "is", null)
    .executeTakeFirst();

  const matches = await passwordMatches(context.settings, password, moderator?.passwordHash);
  if (!moderator || !matches) return null;
  await restoreAllowance(context, TRIES_BY_EMAIL, email);
  return { id: moderator.id, email };
}

export async function signInModerator(
  context: Context,
  login: Login,
  address: string,
): Promise<{ moderator: Moderator; token: string }> {
  await spendAllowance(context, TRIES_BY_ADDRESS, address);
  const moderator = await findByPassword(context, login);
  if (!moderator) throw new Refusal("wrong_credentials", "That email and password don't match.");

  const token = newSecret();
  await audited(context, moderator.id, async ({ db, clock }) => {
    const expiresAt = later(clock.now(), STAFF_SIGN_IN_MS);
    await db.deleteFrom("staffSignIns").where("expiresAt", "<=", clock.now()).execute();
    await db
      .insertInto("staffSignIns")
      .values({ tokenHash: fingerprint(token), moderatorId: moderator.id, expiresAt })
      .execute();
    return { action: "sign_in" };
  });
  return { moderator, token };
}

export function identifyModerator(
  { db, clock }: Context,
  token: string,
): Promise<SignedInModerator> {
  return db
    .selectFrom("staffSignIns")
    .innerJoin("moderators", "moderators.id", "staffSignIns.moderatorId")
    .select(["id", "email", "tokenHash"])
    .where("tokenHash", "=", fingerprint(token))
    .where("expiresAt", ">", clock.now())
    .where("removedAt", "is", null)
    .executeTakeFirstOrThrow(() => new Refusal("unauthenticated", "Sign in as a moderator."));
}

export function signOutModerator(context: Context, moderator: SignedInModerator): Promise<void> {
  return audited(context, moderator.id, async ({ db }) => {
    await db.deleteFrom("staffSignIns").where("tokenHash", "=", moderator.tokenHash).execute();
    return { action: "sign_out" };
  });
}

export async function changeStaffPassword(
  context: Context,
  { id, email, tokenHash }: SignedInModerator,
  { currentPassword, newPassword }: StaffPasswordChange,
): Promise<void> {
  if (!(await findByPassword(context, { email, password: currentPassword }))) {
    throw invalidField("currentPassword", "That isn't your current password.");
  }
  const passwordHash = await hashPassword(context.settings, newPassword);
  await audited(context, id, async ({ db }) => {
    await db.updateTable("moderators").set({ passwordHash }).where("id", "=", id).execute();
    await db
      .deleteFrom("staffSignIns")
      .where("moderatorId", "=", id)
      .where("tokenHash", "<>", tokenHash)
      .execute();
    return { action: "change_password" };
  });
}
