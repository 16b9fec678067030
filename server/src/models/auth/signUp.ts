import type { SignedIn, SignUp } from "@outlend/shared/contracts/auth";
import { dateAt } from "@outlend/shared/rules/dates";
import { ageOn } from "@outlend/shared/rules/people";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";
import { requireUsableCampus } from "../campuses/requireUsableCampus";
import { hashPassword } from "./passwords";
import { startSignIn } from "./signIns";

export async function signUp(context: Context, details: SignUp): Promise<SignedIn> {
  const { db, clock, settings } = context;
  const { email, password, displayName, dob, campusId } = details;
  const now = clock.now();

  const campus = campusId ? await requireUsableCampus(context, campusId) : undefined;
  if (ageOn(dob, dateAt(now, campus?.timeZone ?? "UTC")) < settings.MINIMUM_AGE) {
    throw invalidField("dob", `You need to be at least ${settings.MINIMUM_AGE} to use Outlend.`);
  }

  const passwordHash = await hashPassword(settings, password);
  const user = await db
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
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!user) {
    const message = "That email already has an account. Sign in instead.";
    throw new Refusal("email_taken", message, { email: message });
  }
  return startSignIn(context, user.id);
}
