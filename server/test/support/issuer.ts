import { createLocalIssuer } from "../fakes/localIssuer";
import { serverForEachTest } from "./testServer";

export const CLIENT_ID = "outlend";

/** A test server, set up to trust one issuer that runs on loopback. */
export function serverWithIssuer(provideServer = serverForEachTest) {
  const environment = { OIDC_PROVIDERS: "" };
  let local;

  beforeAll(async () => {
    local = await createLocalIssuer();
    await local.start(0, "127.0.0.1");
    local.issuer.url = `http://127.0.0.1:${local.address().port}`;
    const provider = { name: "Uni", issuer: local.issuer.url, clientId: CLIENT_ID };
    environment.OIDC_PROVIDERS = JSON.stringify([provider]);
  });
  afterAll(() => local.stop());
  const server = provideServer(environment);

  /** Riley's ID token for a fresh nonce, dated by the server's clock. */
  async function anIdToken(overrides = {}, signer = local.issuer) {
    const { body } = await server.visitor.post("/auth/social/nonce").expect(201);
    const now = server.clock.now().getTime() / 1000;
    const claims = {
      iss: local.issuer.url,
      aud: CLIENT_ID,
      sub: "riley",
      name: "Riley Chen",
      email: "riley@uni.example",
      email_verified: true,
      nonce: body.nonce,
      nbf: now,
      exp: now + 3600,
      ...overrides,
    };
    return signer.buildToken({ scopesOrTransform: (_, payload) => Object.assign(payload, claims) });
  }

  const logIn = (idToken) => server.visitor.post("/auth/social/login").send({ idToken });

  return { server, anIdToken, logIn, trustedIssuer: () => local.issuer };
}
