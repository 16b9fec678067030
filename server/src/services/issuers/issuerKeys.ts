import { JwksClient } from "jwks-rsa";
import { z } from "zod";

const TIMEOUT_MS = 5000;

const discoverySchema = z.object({ jwks_uri: z.url() });

export interface IssuerKeys {
  /** The public key of that id, or null if the issuer has none. Rejects if it can't be asked. */
  find(issuer: string, keyId: string | undefined): Promise<string | null>;
}

async function discoverKeys(issuer: string): Promise<JwksClient> {
  const url = `${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const discovery = discoverySchema.parse(await response.json());
  return new JwksClient({ jwksUri: discovery.jwks_uri, timeout: TIMEOUT_MS });
}

/** Finds OpenID Connect issuers' signing keys through their discovery documents, and caches them. */
export function createIssuerKeys(): IssuerKeys {
  const clients = new Map<string, JwksClient>();
  return {
    async find(issuer, keyId) {
      const client = clients.get(issuer) ?? (await discoverKeys(issuer));
      clients.set(issuer, client);
      try {
        return (await client.getSigningKey(keyId)).getPublicKey();
      } catch (error) {
        if ((error as Error).name === "SigningKeyNotFoundError") return null;
        throw error;
      }
    },
  };
}
