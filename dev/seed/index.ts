import type { Context } from "@outlend/server/src/context";
import { signUp } from "@outlend/server/src/models/auth/signUp";

export async function seedIfEmpty(context: Context): Promise<void> {
  if (await context.db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;
  await signUp(context, {
    email: "mia@outlend.example",
    password: "borrow-it-all",
    displayName: "Mia Nguyen",
    dob: "2006-03-14",
    acceptedTerms: true,
  });
}
