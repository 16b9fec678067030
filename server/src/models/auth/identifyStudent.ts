import type { VerificationState } from "@outlend/shared/contracts/users";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { readAccessToken } from "./accessTokens";

/** The student behind a request or a socket. */
export interface Student {
  id: string;
  dob: string;
  campusId: string | null;
  verification: VerificationState;
  suspended: boolean;
  signInId: string;
}

/** Reads the account on every call, so that a suspension or a sign-out takes effect at once. */
export async function identifyStudent(
  context: Context,
  accessToken: string | undefined,
): Promise<Student> {
  const access = readAccessToken(context, accessToken);
  const student =
    access &&
    (await context.db
      .selectFrom("signIns")
      .innerJoin("users", "users.id", "signIns.userId")
      .select(["users.id", "dob", "campusId", "verification", "suspended"])
      .select("signIns.id as signInId")
      .where("signIns.id", "=", access.signInId)
      .executeTakeFirst());
  if (!student) throw new Refusal("unauthenticated", "Sign in to continue.");
  return student;
}

export function requireActive(student: Student): Student {
  if (student.suspended) {
    throw new Refusal("suspended", "Your account is suspended. You can still view your bookings.");
  }
  return student;
}

export function requireVerified(student: Student): Student {
  if (student.verification !== "verified") {
    throw new Refusal("unverified", "Verify your photo first. It only takes a minute.");
  }
  return student;
}
