import { hash, randomBytes } from "node:crypto";

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** What the database keeps in place of a secret, so that a leaked table signs nobody in. */
export function fingerprint(secret: string): string {
  return hash("sha256", secret);
}
