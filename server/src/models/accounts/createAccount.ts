import type { NewStudent } from "@outlend/shared/contracts/auth";
import { dateAt } from "@outlend/shared/rules/dates";
import { ageProblem } from "@outlend/shared/rules/people";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";
import { requireUsableCampus } from "../campuses/requireUsableCampus";
import { refuseContactDetails } from "../safety/refuseContactDetails";

interface NewAccount extends NewStudent {
  email: string;
  passwordHash: string | null;
}

/** Gives the new user's id. */
export async function createAccount(context: Context, details: NewAccount): Promise<string> {
  const { email, passwordHash, displayName, dob, campusId } = details;
  const now = context.clock.now();

  refuseContactDetails(context, { displayName });
  const campus = campusId ? await requireUsableCampus(context, campusId) : undefined;
  const today = dateAt(now, campus?.timeZone ?? "UTC");
  const tooYoung = ageProblem(dob, today, context.settings.MINIMUM_AGE);
  if (tooYoung) throw invalidField("dob", tooYoung);

  const user = await context.db
    .insertInto("users")
    .values({
      email,
      passwordHash,
      displayName,
      dob,
      campusId,
      acceptedTermsAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!user) {
    const message = "That email already has an account. Sign in instead.";
    throw new Refusal("email_taken", message, { email: message });
  }
  return user.id;
}
