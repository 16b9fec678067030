import { aModerator } from "../builders/moderators";
import { aVerification } from "../builders/verifications";
import { asNewModerator, asStaff, auditEntries, noticesFor } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

test("pending and failed tries are separate queues, with what the ID should say", async () => {
  const pending = await aVerification(server, { matchScore: 0.7 });
  const failed = await aVerification(server, { matchScore: 0.3 });
  await aVerification(server, { matchScore: 0.95 });
  const staff = await asNewModerator(server);

  expect((await staff.get("/verifications")).body.results).toMatchObject([
    { id: pending.id, matchScore: 0.7, dob: "2005-03-14", person: { displayName: "Mia Nguyen" } },
  ]);
  expect((await staff.get("/verifications?status=failed")).body.results).toMatchObject([
    { id: failed.id },
  ]);
});

test("each viewing of the photos is logged", async () => {
  const { id, student } = await aVerification(server);
  const moderator = await aModerator(server);

  const { body } = await asStaff(server, moderator).get(`/verifications/${id}/photos`);
  await asStaff(server, moderator).get(`/verifications/${id}/photos`);

  const entry = { moderatorId: moderator.id, subjectId: id, userIds: [student.id] };
  expect(body.idPhoto).toMatch(/^data:image\/jpeg;base64,./);
  expect(await auditEntries(server, "view_id_photos")).toMatchObject([entry, entry]);
});

test("approving a failed try verifies the student", async () => {
  const { id, student } = await aVerification(server, { matchScore: 0.3 });

  await (await asNewModerator(server)).post(`/verifications/${id}/approve`).expect(204);

  expect((await server.as(student).get("/me")).body.verification).toBe("verified");
});

test("the student is sent the reason for a rejection", async () => {
  const { id, student } = await aVerification(server);
  const staff = await asNewModerator(server);

  await staff.post(`/verifications/${id}/reject`).send({ reason: "The ID is blurry." }).expect(204);

  expect(await noticesFor(server, student)).toMatchObject([{ body: "The ID is blurry." }]);
});

test("a rejection needs a reason", async () => {
  const { id } = await aVerification(server);
  const staff = await asNewModerator(server);

  const { body } = await staff.post(`/verifications/${id}/reject`).send({ reason: "  " });

  expect(body.error.fields).toEqual({ reason: "Give a reason." });
});
