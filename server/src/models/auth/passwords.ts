import bcrypt from "bcrypt";
import type { Settings } from "../../settings";

type PasswordSettings = Pick<Settings, "PASSWORD_COST">;

export function hashPassword(settings: PasswordSettings, password: string): Promise<string> {
  return bcrypt.hash(password, settings.PASSWORD_COST);
}

/** Takes as long without a hash as with one, so that timing doesn't show who has an account. */
export async function passwordMatches(
  settings: PasswordSettings,
  password: string,
  hash: string | null | undefined,
): Promise<boolean> {
  if (hash) return bcrypt.compare(password, hash);
  await hashPassword(settings, password);
  return false;
}
