import { MINUTE_MS } from "@outlend/shared/rules/dates";
import jwt from "jsonwebtoken";
import { createLocalIssuer } from "../fakes/localIssuer";
import { CLIENT_ID, serverWithIssuer } from "../support/issuer";

const { server, anIdToken, logIn, trustedIssuer } = serverWithIssuer();

test("a token whose one audience is written as a list is accepted", async () => {
  await logIn(await anIdToken({ aud: [CLIENT_ID] })).expect(200);
});

test.each([
  ["is for another app", { aud: "another-app" }],
  ["is also for another app", { aud: [CLIENT_ID, "another-app"] }],
  ["has no nonce", { nonce: undefined }],
  ["has a nonce that isn't ours", { nonce: "made-up" }],
  ["has expired", { exp: 1 }],
  ["never expires", { exp: undefined }],
  ["names nobody", { sub: undefined }],
])("a token that %s is refused", async (_, claims) => {
  await logIn(await anIdToken(claims)).expect(401);
});

test("a token from an issuer that the operator didn't set is refused without contacting it", async () => {
  const find = jest.spyOn(server.issuerKeys, "find");

  await logIn(await anIdToken({ iss: `${trustedIssuer().url}/other` })).expect(401);

  expect(find).not.toHaveBeenCalled();
});

test("a token signed with a key that isn't the issuer's is refused", async () => {
  const { issuer: stranger } = await createLocalIssuer();
  stranger.url = trustedIssuer().url;

  await logIn(await anIdToken({}, stranger)).expect(401);
});

test("a token altered after signing is refused", async () => {
  const [header, , signature] = (await anIdToken()).split(".");
  const [, otherClaims] = (await anIdToken({ sub: "mia" })).split(".");

  await logIn([header, otherClaims, signature].join(".")).expect(401);
});

test("an unsigned token is refused", async () => {
  const claims = jwt.decode(await anIdToken());

  await logIn(jwt.sign(claims, null, { algorithm: "none" })).expect(401);
});

test("text that is no token is refused", async () => {
  await logIn("not.a.token").expect(401);
});

test("a token works once", async () => {
  const idToken = await anIdToken();
  await logIn(idToken).expect(200);

  await logIn(idToken).expect(401);
});

test("a nonce lapses after 15 minutes", async () => {
  const idToken = await anIdToken();
  server.clock.advance(15 * MINUTE_MS);

  await logIn(idToken).expect(401);
});

test("an issuer that can't be reached gives 503", async () => {
  jest.spyOn(server.issuerKeys, "find").mockRejectedValue(new Error("fetch failed"));

  await logIn(await anIdToken()).expect(503);
});
