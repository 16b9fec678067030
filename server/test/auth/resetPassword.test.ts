import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { aStudent, PASSWORD } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const NEW_PASSWORD = "a newer password";

const askForCode = (email) => server.visitor.post("/auth/forgot-password").send({ email });
const reset = (email, code) =>
  server.visitor.post("/auth/reset-password").send({ email, code, password: NEW_PASSWORD });
const logIn = (email, password) => server.visitor.post("/auth/login").send({ email, password });

async function emailedCode(email) {
  await askForCode(email).expect(204);
  await runDueJobs(server);
  return server.mail.sent.findLast((mail) => mail.to === email).text.match(/\d{8}/)?.[0];
}

test("an emailed code replaces the password", async () => {
  const { email } = await aStudent(server);

  await reset(email, await emailedCode(email)).expect(200);

  await logIn(email, PASSWORD).expect(401);
  await logIn(email, NEW_PASSWORD).expect(200);
});

test("a reset signs this phone in and every other out", async () => {
  const mia = await aStudent(server);

  const { body } = await reset(mia.email, await emailedCode(mia.email));

  await server.as(body).get("/me").expect(200);
  await server.as(mia).get("/me").expect(401);
});

test("a code pasted with spaces and a full stop works", async () => {
  const { email } = await aStudent(server);
  const code = await emailedCode(email);

  await reset(email, ` ${code.slice(0, 4)} ${code.slice(4)}.`).expect(200);
});

test("a code works once, even when sent twice at the same moment", async () => {
  const { email } = await aStudent(server);
  const code = await emailedCode(email);

  const answers = await Promise.all([reset(email, code), reset(email, code)]);

  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 400]);
});

test("a code expires after 15 minutes", async () => {
  const { email } = await aStudent(server);
  const code = await emailedCode(email);
  server.clock.advance(15 * MINUTE_MS);

  await reset(email, code).expect(400);
});

test("a new code replaces the one before", async () => {
  const { email } = await aStudent(server);
  const first = await emailedCode(email);
  await emailedCode(email);

  await reset(email, first).expect(400);
});

test("a code opens no other account", async () => {
  const mia = await aStudent(server);
  const zoe = await aStudent(server);

  await reset(zoe.email, await emailedCode(mia.email)).expect(400);
});

test("after five wrong codes, even the right one has to wait", async () => {
  const { email } = await aStudent(server);
  for (let tries = 0; tries < 5; tries++) await reset(email, "00000000").expect(400);

  await reset(email, await emailedCode(email)).expect(429);
});

test("an unknown email gets the usual answer and no mail", async () => {
  await askForCode("nobody@example.com").expect(204);
  await runDueJobs(server);

  expect(server.mail.sent).toEqual([]);
});

test("a sixth code in an hour is refused, with or without an account", async () => {
  for (const email of [(await aStudent(server)).email, "nobody@example.com"]) {
    for (let asked = 0; asked < 5; asked++) await askForCode(email).expect(204);

    await askForCode(email).expect(429);
  }
});

test("a reset lifts a lock on signing in", async () => {
  const { email } = await aStudent(server);
  for (let tries = 0; tries < 10; tries++) await logIn(email, "not it");

  await reset(email, await emailedCode(email));

  await logIn(email, NEW_PASSWORD).expect(200);
});

test("an account made by social sign-in is told so, and gets no code", async () => {
  const { email } = await aStudent(server, { passwordHash: null });

  expect(await emailedCode(email)).toBeUndefined();
  expect(server.mail.sent[0].text).toMatch(/has no password/);
});
