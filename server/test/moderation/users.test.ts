import { aBooking } from "../builders/bookings";
import { aFlaggedMessage } from "../builders/cases";
import { aLister, anItem } from "../builders/items";
import { aReport } from "../builders/reports";
import { aStudent } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { socketOf } from "../support/sockets";
import { asNewModerator, auditEntries, noticesFor } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

let staff;
beforeEach(async () => {
  staff = await asNewModerator(server);
});

const act = (action, { id }) => staff.post(`/users/${id}/${action}`).send({ reason: "Threats." });

async function namesFound(query) {
  const { body } = await staff.get("/users").query(query);
  return body.results.map(({ person }) => person.displayName);
}

describe("searching", () => {
  test.each(["park", "  PARK  zoe ", "zp@uni", "ark", "zo", "zoe p"])(
    "%j finds Zoe Park",
    async (q) => {
      await aStudent(server, { displayName: "Zoe Park", email: "zp@uni.example" });
      await aStudent(server);

      expect(await namesFound({ q })).toEqual(["Zoe Park"]);
    },
  );

  test("an id finds its student", async () => {
    const { id } = await aStudent(server, { displayName: "Zoe Park" });

    expect(await namesFound({ q: id })).toEqual(["Zoe Park"]);
  });

  test.each(["%", "_", "\\"])("%s is an ordinary character", async (q) => {
    await aStudent(server);

    expect(await namesFound({ q })).toEqual([]);
  });

  test("a student is under 18 until their birthday", async () => {
    await aStudent(server, { displayName: "Today", dob: "2017-06-01" });
    await aStudent(server, { displayName: "Tomorrow", dob: "2017-06-02" });

    expect(await namesFound({ group: "under18" })).toEqual(["Tomorrow"]);
  });
});

test("a record counts what is held against the student", async () => {
  const { borrower } = (await aFlaggedMessage(server)).conversation;
  await aReport(server, { targetUserId: borrower.id });
  await aBooking(server, { state: "disputed", borrower });
  await act("suspend", borrower);

  const { body } = await staff.get(`/users/${borrower.id}`);

  expect(body).toMatchObject({
    reportsAgainst: 1,
    disputesAgainst: 1,
    reportsMade: 0,
    flaggedMessages: 1,
    suspensions: 1,
  });
});

describe("a suspension", () => {
  test("refuses the student's very next call", async () => {
    const student = await aStudent(server);
    const phone = server.as(student);

    await act("suspend", student);

    expect((await phone.get("/items")).body.error.code).toBe("suspended");
  });

  test("closes their socket", async () => {
    const student = await aStudent(server);
    const socket = await socketOf(server, student);

    await act("suspend", student);

    expect(await socket.closed).toBe(4403);
  });

  test("tells them why", async () => {
    const student = await aStudent(server);

    await act("suspend", student);

    expect(await noticesFor(server, student)).toMatchObject([
      { body: expect.stringContaining("Threats.") },
    ]);
  });

  test("hides their items until they are restored", async () => {
    const lister = await aLister(server);
    await anItem(server, lister);
    const browser = server.as(await aStudent(server));

    await act("suspend", lister);
    expect((await browser.get("/items")).body.results).toHaveLength(0);
    await act("restore", lister);
    expect((await browser.get("/items")).body.results).toHaveLength(1);
  });

  test("refunds a booking that wasn't handed over", async () => {
    const { lister } = await aBooking(server, { state: "accepted" });

    await act("suspend", lister);
    await runDueJobs(server);

    expect(await server.payments.totals()).toMatchObject({ refundedMinor: 2250, heldMinor: 0 });
  });

  test("opens a case for an outfit that is still out", async () => {
    const { id, borrower } = await aBooking(server, { state: "handed_over" });

    await act("suspend", borrower);

    expect((await staff.get("/disputes")).body.results).toMatchObject([{ id }]);
  });
});

test("a deleted account keeps no name, email or age", async () => {
  const student = await aStudent(server);

  await act("deletion", student).expect(204);

  const { person } = (await staff.get(`/users/${student.id}`)).body;
  expect(person).toMatchObject({ displayName: "Deleted account", email: null, age: null });
});

test("an account with an outfit out can't be deleted", async () => {
  const { borrower } = await aBooking(server, { state: "handed_over" });

  await act("deletion", borrower).expect(409);

  expect(await auditEntries(server, "delete_user")).toEqual([]);
});
