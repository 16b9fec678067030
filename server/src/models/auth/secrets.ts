import { createHmac, hash, randomBytes } from "node:crypto";
import type { Settings } from "../../settings";

export function newSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** What the database keeps in place of a secret, so that a leaked table signs nobody in. */
export function fingerprint(secret: string): string {
  return hash("sha256", secret);
}

/** Always the same for the same parts, and unguessable without the server's secret. */
export function keyedHash({ TOKEN_SECRET }: Settings, ...parts: string[]): string {
  return createHmac("sha256", TOKEN_SECRET).update(JSON.stringify(parts)).digest("base64url");
}
