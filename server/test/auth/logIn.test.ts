import { HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import bcrypt from "bcrypt";
import { replacePassword } from "../../src/models/auth/replacePassword";
import { aStudent, PASSWORD } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest({ SIGN_INS_PER_HOUR_BY_ADDRESS: "30" });

const logIn = (email, password = PASSWORD) =>
  server.visitor.post("/auth/login").send({ email, password });

async function missTenTimes(email) {
  for (let tries = 0; tries < 10; tries++) await logIn(email, "not it").expect(401);
}

test("an email signs in whatever its case and stray spaces", async () => {
  const mia = await aStudent(server, { email: "mia@example.com" });

  const { body } = await logIn(" Mia@Example.com ").expect(200);

  expect(body.user.id).toBe(mia.id);
});

test("a password that is replaced while it is being compared doesn't sign in", async () => {
  const mia = await aStudent(server);
  jest.spyOn(bcrypt, "compare").mockImplementationOnce(async () => {
    await replacePassword(server, mia.id, "a newer password");
    return true;
  });

  await logIn(mia.email).expect(401);
});

test("a wrong password and an unknown email get the same answer", async () => {
  const mia = await aStudent(server);

  const wrongPassword = await logIn(mia.email, "not it").expect(401);
  const unknownEmail = await logIn("nobody@example.com").expect(401);

  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test("an account with no password can't be signed in to with one", async () => {
  const mia = await aStudent(server, { passwordHash: null });

  await logIn(mia.email).expect(401);
});

test("a suspended student can still sign in", async () => {
  const mia = await aStudent(server, { suspended: true });

  const { body } = await logIn(mia.email).expect(200);

  expect(body.user.suspended).toBe(true);
});

test("ten misses lock an email for 15 minutes", async () => {
  const mia = await aStudent(server);
  await missTenTimes(mia.email);

  await logIn(mia.email).expect(429);
  server.clock.advance(15 * MINUTE_MS);
  await logIn(mia.email).expect(200);
});

test("an unknown email locks just as a real one does", async () => {
  await missTenTimes("nobody@example.com");

  await logIn("nobody@example.com").expect(429);
});

test("one student's misses don't lock out others on the same network", async () => {
  const zoe = await aStudent(server);
  await missTenTimes("mia@example.com");

  await logIn(zoe.email).expect(200);
});

test("an address past its own limit waits for the hour to end", async () => {
  const mia = await aStudent(server);
  for (let student = 0; student < 30; student++) await logIn(`student${student}@example.com`);

  await logIn(mia.email).expect(429);
  server.clock.advance(HOUR_MS);
  await logIn(mia.email).expect(200);
});

test("the logs hold neither the password nor the tokens", async () => {
  const { body } = await logIn((await aStudent(server)).email);

  for (const secret of [PASSWORD, body.accessToken, body.refreshToken]) {
    expect(JSON.stringify(server.logs)).not.toContain(secret);
  }
});
