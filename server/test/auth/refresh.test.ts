import { DAY_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { randomUUID } from "node:crypto";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const refresh = ({ refreshToken }, retryKey?) =>
  server.visitor.post("/auth/refresh").send({ refreshToken, retryKey });

const readAccount = ({ accessToken }) =>
  server.visitor.get("/me").auth(accessToken, { type: "bearer" });

test("an access token lapses after 15 minutes", async () => {
  const mia = await aStudent(server);
  server.clock.advance(15 * MINUTE_MS);

  await readAccount(mia).expect(401);
});

test("a refresh gives an access token that works", async () => {
  const mia = await aStudent(server);
  server.clock.advance(DAY_MS);

  const { body } = await refresh(mia).expect(200);

  await readAccount(body).expect(200);
});

test("a refresh token used twice gives 401", async () => {
  const mia = await aStudent(server);
  await refresh(mia).expect(200);

  await refresh(mia).expect(401);
});

test("a used token that comes back with another retry key ends its sign-in", async () => {
  const mia = await aStudent(server);
  const { body: next } = await refresh(mia, randomUUID());

  await refresh(mia, randomUUID()).expect(401);

  await refresh(next).expect(401);
});

test("a lost answer can be asked for again, a day later, with the same retry key", async () => {
  const mia = await aStudent(server);
  const retryKey = randomUUID();
  const lost = await refresh(mia, retryKey);
  server.clock.advance(DAY_MS);

  const { body } = await refresh(mia, retryKey).expect(200);

  expect(body.refreshToken).toBe(lost.body.refreshToken);
  await readAccount(body).expect(200);
});

test("a retry key stops working once the token that it gave has been used", async () => {
  const mia = await aStudent(server);
  const retryKey = randomUUID();
  const { body: next } = await refresh(mia, retryKey);
  await refresh(next);

  await refresh(mia, retryKey).expect(401);
});

test("a sign-in left idle for 60 days has ended", async () => {
  const mia = await aStudent(server);
  server.clock.advance(60 * DAY_MS);

  await refresh(mia).expect(401);
});

test("a suspended student can refresh", async () => {
  await refresh(await aStudent(server, { suspended: true })).expect(200);
});
