import jwt from "jsonwebtoken";
import { z } from "zod";
import type { Settings } from "../../settings";

const TIMEOUT_MS = 5000;

const tokensSchema = z.object({ refresh_token: z.string() });

/** Sign in with Apple's REST API. Each call rejects if Apple refuses or can't be reached. */
export interface AppleTokens {
  /** Swaps a sign-in's code, which lasts five minutes, for a refresh token. */
  redeem(code: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

function signClientSecret(settings: Settings, clientId: string): string {
  try {
    return jwt.sign({}, settings.APPLE_PRIVATE_KEY ?? "", {
      algorithm: "ES256",
      keyid: settings.APPLE_KEY_ID,
      issuer: settings.APPLE_TEAM_ID,
      subject: clientId,
      audience: settings.APPLE_ISSUER,
      expiresIn: "5 minutes",
    });
  } catch (cause) {
    throw new Error(
      "Sign in with Apple needs APPLE_TEAM_ID, APPLE_KEY_ID, and the text of that key's .p8 file in APPLE_PRIVATE_KEY.",
      { cause },
    );
  }
}

export function createAppleTokens(settings: Settings): AppleTokens {
  const apple = settings.OIDC_PROVIDERS.find(({ issuer }) => issuer === settings.APPLE_ISSUER);
  // A missing or unreadable key stops the server now, rather than a student later.
  if (apple) signClientSecret(settings, apple.clientId);

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    if (!apple) throw new Error("Apple isn't in OIDC_PROVIDERS");
    const response = await fetch(apple.issuer + path, {
      method: "POST",
      body: new URLSearchParams({
        client_id: apple.clientId,
        client_secret: signClientSecret(settings, apple.clientId),
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status} ${answer}`);
    return answer;
  }

  return {
    async redeem(code) {
      const answer = await post("/auth/token", { grant_type: "authorization_code", code });
      return tokensSchema.parse(JSON.parse(answer)).refresh_token;
    },
    async revoke(token) {
      await post("/auth/revoke", { token_type_hint: "refresh_token", token });
    },
  };
}
