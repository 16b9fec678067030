import { createLocalIssuer } from "@outlend/server/test/fakes/localIssuer";
import type { Provider } from "@outlend/shared/contracts/socialSignIn";
import { Router } from "express";

const PATH = "/issuer";
const STUDENT = { sub: "riley", name: "Riley Chen", email: "riley@uni.example" };

/** A social sign-in, served beside the dev API, that always answers with the same student. */
export async function devIssuer(port: number): Promise<{ provider: Provider; router: Router }> {
  const { issuer, service } = await createLocalIssuer();
  issuer.url = `http://localhost:${port}${PATH}`;
  service.on("beforeTokenSigning", (token: { payload: object }) => {
    Object.assign(token.payload, STUDENT);
  });
  return {
    provider: { name: "your uni login", issuer: issuer.url, clientId: "outlend" },
    router: Router().use(PATH, service.requestHandler),
  };
}
