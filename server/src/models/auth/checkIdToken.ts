import { typedText } from "@outlend/shared/contracts/common";
import jwt from "jsonwebtoken";
import { z } from "zod";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { spendNonce } from "./nonces";

const CLOCK_TOLERANCE_SECONDS = 60;

const idTokenSchema = z.object({
  header: z.object({ kid: z.string().optional() }),
  payload: z.looseObject({
    iss: z.string(),
    sub: typedText(255).min(1),
    // A token shared with other audiences may have been issued to one of them.
    aud: z.union([z.string(), z.tuple([z.string()]).transform(([only]) => only)]),
    exp: z.number(),
    nonce: z.string(),
  }),
});
type IdToken = z.output<typeof idTokenSchema>;
export type IdClaims = IdToken["payload"];

const notConfirmed = (): Refusal =>
  new Refusal("wrong_credentials", "We couldn't confirm that sign-in. Try again.");

function decode(idToken: string): IdToken {
  try {
    return idTokenSchema.parse(jwt.decode(idToken, { complete: true }));
  } catch {
    throw notConfirmed();
  }
}

async function findKey(context: Context, { header, payload }: IdToken): Promise<string | null> {
  try {
    return await context.issuerKeys.find(payload.iss, header.kid);
  } catch (err) {
    context.logger.error({ err, issuer: payload.iss }, "An issuer's keys couldn't be fetched");
    throw new Refusal("unavailable", "We can't reach that sign-in service. Try again shortly.");
  }
}

function isSignedAndCurrent({ clock }: Context, idToken: string, key: string): boolean {
  try {
    jwt.verify(idToken, key, {
      algorithms: ["RS256", "PS256", "ES256"],
      clockTimestamp: clock.now().getTime() / 1000,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return true;
  } catch {
    return false;
  }
}

/** The token's claims, once its issuer, audience, nonce, signature and expiry have all passed. */
export async function checkIdToken(context: Context, idToken: string): Promise<IdClaims> {
  const decoded = decode(idToken);
  const { iss, aud, nonce } = decoded.payload;

  // First, so that keys are only ever fetched from the operator's own issuers.
  const isForUs = context.settings.OIDC_PROVIDERS.some(
    ({ issuer, clientId }) => issuer === iss && clientId === aud,
  );
  if (!isForUs || !(await spendNonce(context, nonce))) throw notConfirmed();

  const key = await findKey(context, decoded);
  if (!key || !isSignedAndCurrent(context, idToken, key)) throw notConfirmed();
  return decoded.payload;
}
