import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { addModerator, removeModerator } from "../../src/models/moderation/staff/moderators";
import { aModerator, STAFF_PASSWORD } from "../builders/moderators";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

function run(script, ...values) {
  const file = path.join(__dirname, `../../src/scripts/${script}.ts`);
  const env = { DATABASE_URL: server.settings.DATABASE_URL };
  return promisify(execFile)(process.execPath, ["--import", "tsx", file, ...values], { env });
}

const passwordIn = ({ stdout }) => stdout.trim().split(" ").at(-1);
const signIn = (email, password) =>
  server.visitor.post("/admin/api/sign-in").send({ email, password });

test("adding a moderator prints a password that signs in", async () => {
  const printed = await run("addModerator", " Kim@Example.com ");

  await signIn("kim@example.com", passwordIn(printed)).expect(200);
});

test("a password given as an argument is refused", async () => {
  await expect(run("addModerator", "kim@example.com", "a password")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("one email address and nothing else"),
  });
});

test("a reset replaces the password", async () => {
  const { email } = await aModerator(server);

  const printed = await run("resetModerator", email);

  await signIn(email, STAFF_PASSWORD).expect(401);
  await signIn(email, passwordIn(printed)).expect(200);
});

test("a removed moderator can't sign in", async () => {
  const { email } = await aModerator(server);

  await run("removeModerator", email);

  await signIn(email, STAFF_PASSWORD).expect(401);
});

test("adding a moderator twice leaves their password alone", async () => {
  const { email } = await aModerator(server);

  await expect(addModerator(server, email, "another long password")).rejects.toThrow("already");

  await signIn(email, STAFF_PASSWORD).expect(200);
});

test("adding a removed moderator gives them their old account", async () => {
  const { id, email } = await aModerator(server);
  await removeModerator(server, email);

  expect(await addModerator(server, email, "another long password")).toEqual({ id, email });
});
