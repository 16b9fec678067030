import { OAuth2Server } from "oauth2-mock-server";

/** An OpenID Connect issuer that signs anyone in. */
export async function createLocalIssuer(): Promise<OAuth2Server> {
  const local = new OAuth2Server();
  await local.issuer.keys.generate("RS256");
  return local;
}
