import type { Moderator } from "@outlend/shared/contracts/moderation/staff";
import type { Context } from "../../../context";
import type { Settings } from "../../../settings";
import { hashPassword } from "../../auth/passwords";

/** The little that an operator's command has to hand. */
export interface OperatorContext extends Pick<Context, "db" | "clock"> {
  settings: Pick<Settings, "PASSWORD_COST">;
}

/** Adding someone who was removed gives them their account back, with this password. */
export async function addModerator(
  { db, clock, settings }: OperatorContext,
  email: string,
  password: string,
): Promise<Moderator> {
  const passwordHash = await hashPassword(settings, password);
  return db
    .insertInto("moderators")
    .values({ email, passwordHash, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .column("email")
        .doUpdateSet({ passwordHash, removedAt: null })
        .where("moderators.removedAt", "is not", null),
    )
    .returning(["id", "email"])
    .executeTakeFirstOrThrow(
      () => new Error(`${email} is already a moderator. moderators:reset gives a new password.`),
    );
}

export async function resetModerator(
  context: OperatorContext,
  email: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(context.settings, password);
  await changeAndSignOut(context, email, { passwordHash });
}

export function removeModerator(context: OperatorContext, email: string): Promise<void> {
  return changeAndSignOut(context, email, { removedAt: context.clock.now() });
}

function changeAndSignOut(
  { db }: OperatorContext,
  email: string,
  changes: { passwordHash?: string; removedAt?: Date },
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const { id } = await tx
      .updateTable("moderators")
      .set(changes)
      .where("email", "=", email)
      .where("removedAt", "is", null)
      .returning("id")
      .executeTakeFirstOrThrow(() => new Error(`${email} isn't a moderator.`));
    await tx.deleteFrom("staffSignIns").where("moderatorId", "=", id).execute();
  });
}

export function listModerators({ db }: Context): Promise<Moderator[]> {
  return db.selectFrom("moderators").select(["id", "email"]).orderBy("email").execute();
}
