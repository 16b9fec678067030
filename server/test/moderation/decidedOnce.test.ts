import { aBooking } from "../builders/bookings";
import { aCampusSuggestion, aFlaggedMessage } from "../builders/cases";
import { aReport } from "../builders/reports";
import { aStudent } from "../builders/students";
import { aVerification } from "../builders/verifications";
import { asNewModerator, auditEntries } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const aDispute = (context) => aBooking(context, { state: "disputed" });
const anOutfitOut = (context) => aBooking(context, { state: "handed_over" });
const reason = "Checked.";

test.each([
  ["approve_verification", aVerification, "/verifications/:id/approve", {}],
  ["reject_verification", aVerification, "/verifications/:id/reject", { reason }],
  ["resolve_report", aReport, "/concerns/report/:id/resolve", { note: reason }],
  ["resolve_flag", aFlaggedMessage, "/concerns/flag/:id/resolve", { note: reason }],
  ["rule_on_dispute", aDispute, "/bookings/:id/ruling", { reason, refundMinor: 1, awardMinor: 1 }],
  ["confirm_return", anOutfitOut, "/bookings/:id/return", { reason }],
  ["suspend_user", aStudent, "/users/:id/suspend", { reason }],
  ["approve_campus", aCampusSuggestion, "/campuses/:id/approve", { lat: -33.92, lng: 151.25 }],
])("of two moderators who %s at once, one is refused", async (action, aCase, path, body) => {
  const { id } = await aCase(server);
  const both = [await asNewModerator(server), await asNewModerator(server)];

  const answers = await Promise.all(
    both.map((staff) => staff.post(path.replace(":id", id)).send(body)),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await auditEntries(server, action)).toHaveLength(1);
});

test("a suggestion that a colleague has just approved isn't merged away", async () => {
  const { id, nearest } = await aCampusSuggestion(server);
  const staff = await asNewModerator(server);
  await staff.post(`/campuses/${id}/approve`).send({ lat: -33.92, lng: 151.25 });

  await staff
    .post(`/campuses/${id}/merge`)
    .send({ intoId: nearest.id, status: "pending" })
    .expect(409);
});
