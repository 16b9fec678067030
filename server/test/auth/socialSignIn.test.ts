import { HOUR_MS } from "@outlend/shared/rules/dates";
import { aStudent } from "../builders/students";
import { serverWithIssuer } from "../support/issuer";

const { server, anIdToken, logIn } = serverWithIssuer();

const aNewcomer = async (claims = {}) => (await logIn(await anIdToken(claims)).expect(200)).body;

const signUp = ({ signUpToken }, overrides = {}) =>
  server.visitor.post("/auth/social/signup").send({
    signUpToken,
    displayName: "Riley Chen",
    dob: "2015-03-14",
    acceptedTerms: true,
    ...overrides,
  });

test("the app is told which issuers the operator set", async () => {
  const { body } = await server.visitor.get("/auth/social/providers").expect(200);

  expect(body.results).toMatchObject([{ name: "Uni", clientId: "outlend" }]);
});

test("a new identity is sent on to sign up, and isn't signed in yet", async () => {
  expect(await aNewcomer()).toEqual({
    signUpToken: expect.any(String),
    email: "riley@uni.example",
    suggestedName: "Riley Chen",
  });
});

test("finishing sign-up makes an account with the issuer's email and no password", async () => {
  const { body } = await signUp(await aNewcomer(), { email: "other@example.com" }).expect(201);

  expect(body.user).toMatchObject({ email: "riley@uni.example", hasPassword: false });
});

test("a known identity signs straight in, even after its email changes", async () => {
  const first = await signUp(await aNewcomer());

  const { body } = await logIn(await anIdToken({ email: "r.chen@uni.example" })).expect(200);

  expect(body.user.id).toBe(first.body.user.id);
});

test("an identity never joins an account on its email alone", async () => {
  await aStudent(server, { email: "riley@uni.example" });

  const { body } = await logIn(await anIdToken({ email: "Riley@Uni.example" })).expect(409);

  expect(body.error.code).toBe("email_taken");
});

test("an identity doesn't join an account made while it was signing up", async () => {
  const newcomer = await aNewcomer();
  await aStudent(server, { email: newcomer.email });

  await signUp(newcomer).expect(409);
});

test.each([
  ["no email", { email: undefined }],
  ["an unconfirmed email", { email_verified: false }],
])("an identity with %s can't sign up", async (_, claims) => {
  await logIn(await anIdToken(claims)).expect(403);
});

test("the minimum age holds for a social sign-up", async () => {
  const { body } = await signUp(await aNewcomer(), { dob: "2025-01-01" }).expect(400);

  expect(body.error.fields.dob).toMatch(/at least 13/);
});

test("a sign-up token lapses after an hour", async () => {
  const newcomer = await aNewcomer();
  server.clock.advance(HOUR_MS);

  const { body } = await signUp(newcomer).expect(409);

  expect(body.error.code).toBe("expired");
});

test("an identity whose account was deleted starts afresh", async () => {
  const { body: riley } = await signUp(await aNewcomer());
  await server.as(riley).post("/me/deletion").expect(204);

  expect(await aNewcomer()).toHaveProperty("signUpToken");
});
