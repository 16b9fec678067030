import { createAppleTokens } from "../../src/services/issuers/appleTokens";
import { startFakeApple } from "../fakes/fakeApple";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const environment = {};
let apple;

beforeAll(async () => {
  apple = await startFakeApple();
  Object.assign(environment, apple.environment);
});
afterAll(() => apple.stop());
const server = serverForEachTest(environment);

async function aCredential() {
  const { body } = await server.visitor.post("/auth/social/nonce").expect(201);
  return apple.signIn(body.nonce, server.clock.now());
}

const logIn = (credential) => server.visitor.post("/auth/social/login").send(credential);

async function anAccountFrom(credential) {
  const { signUpToken } = (await logIn(credential).expect(200)).body;
  const details = { signUpToken, displayName: "Riley", dob: "2015-03-14", acceptedTerms: true };
  return (await server.visitor.post("/auth/social/signup").send(details).expect(201)).body;
}

async function deleteAccount(student) {
  await server.as(student).post("/me/deletion").expect(204);
  await runDueJobs(server);
}

test("deleting an account revokes its sign-in with Apple", async () => {
  const credential = await aCredential();

  await deleteAccount(await anAccountFrom(credential));

  expect(apple.hasRevoked(credential)).toBe(true);
});

test("the token that is revoked is the latest sign-in's", async () => {
  const riley = await anAccountFrom(await aCredential());
  const latest = await aCredential();
  await logIn(latest).expect(200);

  await deleteAccount(riley);

  expect(apple.hasRevoked(latest)).toBe(true);
});

test("an account deleted while Apple is down is revoked once Apple is back", async () => {
  const credential = await aCredential();
  const riley = await anAccountFrom(credential);
  apple.failOnce();

  await deleteAccount(riley);

  expect(apple.hasRevoked(credential)).toBe(true);
});

test("a failed revocation logs neither Apple's code nor its token", async () => {
  const credential = await aCredential();
  const riley = await anAccountFrom(credential);
  apple.failOnce();

  await deleteAccount(riley);

  // The stand-in's token has the code in it.
  expect(JSON.stringify(server.logs)).not.toContain(credential.authorizationCode);
});

test("Apple's ID token is refused without its code", async () => {
  const { idToken } = await aCredential();

  await logIn({ idToken }).expect(400);
});

test("a code that Apple refuses signs nobody in", async () => {
  await logIn({ ...(await aCredential()), authorizationCode: "made-up" }).expect(503);
});

test.each([
  ["no team", { APPLE_TEAM_ID: undefined }],
  ["no key id", { APPLE_KEY_ID: undefined }],
  ["no key", { APPLE_PRIVATE_KEY: undefined }],
  ["a file name for a key", { APPLE_PRIVATE_KEY: "AuthKey.p8" }],
])("a server that offers Apple with %s doesn't start", (_, fault) => {
  expect(() => createAppleTokens({ ...server.settings, ...fault })).toThrow(/APPLE_PRIVATE_KEY/);
});
