import { startSignIn } from "../../src/models/auth/signIns";
import { aStudent, PASSWORD } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const password = "a newer password";

const change = (student, currentPassword = PASSWORD) =>
  server.as(student).put("/me/password").send({ currentPassword, password });

test("the new password signs in", async () => {
  const mia = await aStudent(server);

  await change(mia).expect(204);

  await server.visitor.post("/auth/login").send({ email: mia.email, password }).expect(200);
});

test("a change keeps this phone signed in and signs the others out", async () => {
  const mia = await aStudent(server);
  const otherPhone = await startSignIn(server, mia.id);

  await change(mia);

  await server.as(mia).get("/me").expect(200);
  await server.as(otherPhone).get("/me").expect(401);
});

test("the owner is told by email", async () => {
  const mia = await aStudent(server);

  await change(mia);
  await runDueJobs(server);

  expect(server.mail.sent).toMatchObject([
    { to: mia.email, subject: "Your Outlend password was changed" },
  ]);
});

test("a wrong current password is refused beside its field", async () => {
  const { body } = await change(await aStudent(server), "not it").expect(400);

  expect(body.error.fields.currentPassword).toMatch(/isn't your current password/);
});

test("guessing the current password is cut off after ten tries", async () => {
  const mia = await aStudent(server);
  for (let tries = 0; tries < 10; tries++) await change(mia, "not it");

  await change(mia).expect(429);
});
