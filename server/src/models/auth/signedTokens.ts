import jwt, { type JwtPayload } from "jsonwebtoken";
import { createSecretKey, type KeyObject } from "node:crypto";
import type { Context } from "../../context";

// Given a plain string, jsonwebtoken first tries it as a public key, which is slow.
const keyOf = ({ settings }: Context): KeyObject => createSecretKey(settings.TOKEN_SECRET, "utf8");
const secondsOf = ({ clock }: Context): number => Math.floor(clock.now().getTime() / 1000);

/** A token signed for one purpose is refused for every other. */
export function signToken(
  context: Context,
  purpose: string,
  claims: JwtPayload,
  lifetimeMs: number,
): string {
  return jwt.sign({ ...claims, iat: secondsOf(context) }, keyOf(context), {
    audience: purpose,
    expiresIn: lifetimeMs / 1000,
  });
}

/** The token's claims, or null when it is missing, forged or expired. */
export function readToken(
  context: Context,
  purpose: string,
  token: string | undefined,
): JwtPayload | null {
  if (!token) return null;
  try {
    return jwt.verify(token, keyOf(context), {
      algorithms: ["HS256"],
      audience: purpose,
      clockTimestamp: secondsOf(context),
    }) as JwtPayload;
  } catch {
    return null;
  }
}
