import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { readToken, signToken } from "./signedTokens";

const LIFETIME_MS = 15 * MINUTE_MS;

interface Access {
  userId: string;
  signInId: string;
  expiresAt: Date;
}

export function signAccessToken(context: Context, userId: string, signInId: string): string {
  return signToken(context, "access", { sub: userId, sid: signInId }, LIFETIME_MS);
}

export function readAccessToken(context: Context, token: string | undefined): Access | null {
  const claims = readToken(context, "access", token);
  if (!claims?.sub || !claims.exp) return null;
  return { userId: claims.sub, signInId: claims.sid, expiresAt: new Date(claims.exp * 1000) };
}
