import { aBooking } from "../builders/bookings";
import { runDueJobs } from "../support/runJobs";
import { asNewModerator, auditEntries, noticesFor } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

// The rental is 22.50 and the deposit 40.00.
let staff, dispute;
beforeEach(async () => {
  staff = await asNewModerator(server);
  dispute = await aBooking(server, { state: "disputed" });
});

const rule = (amounts) =>
  staff
    .post(`/bookings/${dispute.id}/ruling`)
    .send({ reason: "The hem was torn.", refundMinor: 250, awardMinor: 1500, ...amounts });
const file = async () => (await staff.get(`/bookings/${dispute.id}`)).body;

test("the gateway refunds, takes the award and releases the rest of the deposit", async () => {
  await rule().expect(204);
  await runDueJobs(server);

  expect(await server.payments.totals()).toMatchObject({
    capturedMinor: 2250 + 1500,
    refundedMinor: 250,
    heldMinor: 0,
  });
});

test("commission falls with the refund, and the lister keeps the whole award", async () => {
  await rule();
  await runDueJobs(server);

  expect((await file()).movements).toMatchObject([
    { kind: "rental", commissionMinor: 225, runnerShareMinor: 2025 },
    { kind: "refund", commissionMinor: -25, runnerShareMinor: -225 },
    { kind: "award", commissionMinor: 0, runnerShareMinor: 1500 },
  ]);
});

test("an award above the deposit is refused, and nothing is logged", async () => {
  const { body } = await rule({ awardMinor: 4001 });

  expect(body.error.fields).toEqual({ awardMinor: "Award the deposit at most." });
  expect(await auditEntries(server, "rule_on_dispute")).toEqual([]);
});

test.each(["borrower", "lister"])("the %s is told of the ruling and its reason", async (role) => {
  await rule();

  expect(await noticesFor(server, dispute[role])).toContainEqual({
    title: "A moderator has ruled",
    body: expect.stringContaining("The hem was torn."),
  });
});

test("a ruling moves the dispute from the queue to those ruled on", async () => {
  await rule();

  expect((await staff.get("/disputes")).body.results).toEqual([]);
  expect((await staff.get("/disputes?status=ruled")).body.results).toMatchObject([
    { id: dispute.id, state: "completed" },
  ]);
});

test("a ruling closes the reports that opened the dispute", async () => {
  await rule();

  expect(await server.db.selectFrom("reports").select("status").execute()).toEqual([
    { status: "resolved" },
  ]);
});

test("a confirmed return leaves the dispute waiting for its ruling", async () => {
  await staff.post(`/bookings/${dispute.id}/return`).send({ reason: "The lister rang." });

  expect(await file()).toMatchObject({ state: "disputed", canConfirmReturn: false });
});
