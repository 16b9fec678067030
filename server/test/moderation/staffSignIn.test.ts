import { removeModerator, resetModerator } from "../../src/models/moderation/staff/moderators";
import {
  STAFF_SIGN_IN_MS,
  TRIES_BY_ADDRESS,
  TRIES_BY_EMAIL,
} from "../../src/models/moderation/staff/staffSignIns";
import { aModerator, STAFF_PASSWORD } from "../builders/moderators";
import { aStudent, PASSWORD } from "../builders/students";
import { asStaff } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const signIn = ({ email }, password = STAFF_PASSWORD) =>
  server.visitor.post("/admin/api/sign-in").send({ email, password });

test("the cookie is HTTP-only, same-site and for the admin alone", async () => {
  const { headers } = await signIn(await aModerator(server));

  expect(headers["set-cookie"][0]).toMatch(/Path=\/admin;.* HttpOnly; SameSite=Strict$/);
});

test("the cookie is secure when the admin was opened over https", async () => {
  const { headers } = await signIn(await aModerator(server)).set(
    "Origin",
    "https://outlend.example",
  );

  expect(headers["set-cookie"][0]).toContain("; Secure");
});

test("a student's password doesn't sign in to the admin", async () => {
  const { body } = await signIn(await aStudent(server), PASSWORD);

  expect(body.error.code).toBe("wrong_credentials");
});

test("after five misses even the right password has to wait", async () => {
  const moderator = await aModerator(server);
  for (let miss = 0; miss < TRIES_BY_EMAIL.limit; miss++) await signIn(moderator, "a typo");

  await signIn(moderator).expect(429);
  server.clock.advance(TRIES_BY_EMAIL.windowMs);
  await signIn(moderator).expect(200);
});

test("one address gets only so many tries, whatever the emails", async () => {
  for (let miss = 0; miss < TRIES_BY_ADDRESS.limit; miss++) {
    await signIn({ email: `nobody${miss}@example.com` }).expect(401);
  }

  await signIn({ email: "another@example.com" }).expect(429);
});

test.each([
  ["signing out", (moderator) => asStaff(server, moderator).post("/sign-out")],
  ["twelve hours", () => server.clock.advance(STAFF_SIGN_IN_MS)],
  ["an operator's reset", ({ email }) => resetModerator(server, email, "another long password")],
  ["removal", ({ email }) => removeModerator(server, email)],
])("a cookie stops working after %s", async (_name, end) => {
  const moderator = await aModerator(server);
  await asStaff(server, moderator).get("/me").expect(200);

  await end(moderator);

  await asStaff(server, moderator).get("/me").expect(401);
});

test("changing the password ends the other sign-ins and keeps this one", async () => {
  const moderator = await aModerator(server);
  const [elsewhere] = (await signIn(moderator)).headers["set-cookie"];
  const change = { currentPassword: STAFF_PASSWORD, newPassword: "another long password" };

  await asStaff(server, moderator).put("/me/password").send(change).expect(204);

  await asStaff(server, moderator).get("/me").expect(200);
  await asStaff(server, { cookie: elsewhere }).get("/me").expect(401);
  await signIn(moderator, change.newPassword).expect(200);
});

test("changing the password takes the current one", async () => {
  const { body } = await asStaff(server, await aModerator(server))
    .put("/me/password")
    .send({ currentPassword: "a typo", newPassword: "another long password" });

  expect(body.error.fields).toEqual({ currentPassword: "That isn't your current password." });
});
