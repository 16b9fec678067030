import express from "express";
import jwt from "jsonwebtoken";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createLocalIssuer } from "./localIssuer";

const CLIENT_ID = "app.outlend";
const TEAM_ID = "TEAM123456";
const KEY_ID = "KEY1234567";

/** Sign in with Apple on loopback, written from Apple's REST documentation. */
export async function startFakeApple() {
  const { issuer } = await createLocalIssuer();
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const unusedCodes = new Set();
  const revokedTokens = new Set();
  const tokenFor = (code) => `refresh-${code}`;
  let failsNext = false;

  function isOurClient({ client_id, client_secret }) {
    const expected = { issuer: TEAM_ID, subject: CLIENT_ID, audience: issuer.url };
    try {
      const { header, payload } = jwt.verify(client_secret, publicKey, {
        ...expected,
        complete: true,
      });
      return client_id === CLIENT_ID && header.kid === KEY_ID && "exp" in payload;
    } catch {
      return false;
    }
  }

  const listener = express()
    .get("/.well-known/openid-configuration", (_, response) =>
      response.json({ jwks_uri: `${issuer.url}/auth/keys` }),
    )
    .get("/auth/keys", (_, response) => response.json({ keys: issuer.keys.toJSON() }))
    .use(express.urlencoded(), ({ body }, response, next) => {
      if (failsNext) {
        failsNext = false;
        return response.sendStatus(503);
      }
      return isOurClient(body) ? next() : response.status(400).json({ error: "invalid_client" });
    })
    .post("/auth/token", ({ body }, response) =>
      body.grant_type === "authorization_code" && unusedCodes.delete(body.code)
        ? response.json({ refresh_token: tokenFor(body.code) })
        : response.status(400).json({ error: "invalid_grant" }),
    )
    .post("/auth/revoke", ({ body }, response) => {
      if (body.token_type_hint === "refresh_token") revokedTokens.add(body.token);
      response.end();
    })
    .listen(0, "127.0.0.1");
  await once(listener, "listening");
  issuer.url = `http://127.0.0.1:${listener.address().port}`;

  return {
    environment: {
      OIDC_PROVIDERS: JSON.stringify([{ name: "Apple", issuer: issuer.url, clientId: CLIENT_ID }]),
      APPLE_ISSUER: issuer.url,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
    },
    /** What Apple's sheet gives the phone. */
    async signIn(nonce, now) {
      const seconds = now.getTime() / 1000;
      const riley = { sub: "riley", email: "riley@uni.example" };
      const claims = { ...riley, aud: CLIENT_ID, nonce, nbf: seconds, exp: seconds + 600 };
      const idToken = await issuer.buildToken({
        scopesOrTransform: (_, payload) => Object.assign(payload, claims),
      });
      const authorizationCode = randomUUID();
      unusedCodes.add(authorizationCode);
      return { idToken, authorizationCode };
    },
    hasRevoked: ({ authorizationCode }) => revokedTokens.has(tokenFor(authorizationCode)),
    failOnce() {
      failsNext = true;
    },
    stop: () => once(listener.close(), "close"),
  };
}
