import { randomUUID } from "node:crypto";
import { suspendUser } from "../../src/models/moderation/people/accountActions";
import { aModerator } from "../builders/moderators";
import { aStudent } from "../builders/students";
import { asStaff } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

test("an entry can be neither changed nor deleted", async () => {
  await aModerator(server);

  await expect(server.db.updateTable("auditLog").set({ note: "" }).execute()).rejects.toThrow(
    "append-only",
  );
  await expect(server.db.deleteFrom("auditLog").execute()).rejects.toThrow("append-only");
});

test("an action that can't be logged doesn't happen", async () => {
  const student = await aStudent(server);
  const noSuchModerator = randomUUID();

  await expect(suspendUser(server, noSuchModerator, student.id, "Threats.")).rejects.toThrow();

  expect((await server.as(student).get("/me")).body.suspended).toBe(false);
});

describe("reading the log", () => {
  let kim, student;
  const read = async (query) => (await asStaff(server, kim).get("/audit-log").query(query)).body;
  const actions = async (query) => (await read(query)).results.map(({ action }) => action);

  beforeEach(async () => {
    await aModerator(server);
    kim = await aModerator(server);
    student = await aStudent(server);
    await suspendUser(server, kim.id, student.id, "Threats.");
  });

  test("the latest entry is first, and names who did what to whom", async () => {
    expect((await read()).results[0]).toMatchObject({
      moderatorEmail: kim.email,
      action: "suspend_user",
      people: [{ displayName: "Mia Nguyen" }],
      note: "Threats.",
    });
  });

  test("it filters by action", async () => {
    expect(await actions({ action: "sign_in" })).toEqual(["sign_in", "sign_in"]);
  });

  test("it filters by moderator", async () => {
    expect(await actions({ moderatorId: kim.id })).toEqual(["suspend_user", "sign_in"]);
  });

  test("it filters by student", async () => {
    expect(await actions({ userId: student.id })).toEqual(["suspend_user"]);
  });

  test("the next page carries on from the last", async () => {
    const { nextCursor } = await read({ limit: 1 });

    expect(await actions({ cursor: nextCursor })).toEqual(["sign_in", "sign_in"]);
  });
});
