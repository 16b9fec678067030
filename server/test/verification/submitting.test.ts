import { privatePhoto } from "../../src/models/photos/photoLinks";
import { aStudent } from "../builders/students";
import { aNewcomer, aVerification } from "../builders/verifications";
import { serverForEachTest } from "../support/testServer";
import { statusOf, submit } from "./calls";

const server = serverForEachTest({ FACE_MATCH_TIMEOUT_MS: "50" });

test.each([
  [0.85, "verified"],
  [0.849, "pending"],
  [0.6, "pending"],
  [0.599, "failed"],
])("a score of %d gives %s", async (score, status) => {
  const student = await aNewcomer(server);
  server.faces.answer = { outcome: "scored", score };

  const { body } = await submit(server, student);

  expect(body).toEqual({ status, retriesLeft: 3, retryAt: null, rejectionReason: null });
  expect((await server.as(student).get("/me")).body.verification).toBe(status);
});

test.each([
  ["no_face", "selfie", /couldn't find a face in your selfie/],
  ["several_faces", "idPhoto", /more than one face in your ID/],
])("%s in the %s asks for that photo again", async (outcome, photo, advice) => {
  server.faces.answer = { outcome, photo };

  const { body } = await submit(server, await aNewcomer(server));

  expect(body.error.fields).toEqual({ [photo]: expect.stringMatching(advice) });
});

test("photos that weren't scored aren't kept", async () => {
  server.faces.answer = { outcome: "no_face", photo: "selfie" };

  await submit(server, await aNewcomer(server));

  expect(await server.db.selectFrom("photos").select("id").execute()).toEqual([]);
});

test("a file that isn't a photo is refused by name", async () => {
  const { body } = await submit(server, await aNewcomer(server), Buffer.from("hello"));

  expect(body.error.fields).toEqual({ selfie: expect.stringMatching(/couldn't read/) });
});

test.each([
  ["fails", () => Promise.reject(new Error("Out of memory"))],
  ["never answers", () => new Promise(() => {})],
])("when the matcher %s, the case goes to a moderator", async (_how, compare) => {
  server.faces.compare = compare;

  const { body } = await submit(server, await aNewcomer(server));

  expect(body.status).toBe("pending");
});

test("a full matcher queue is refused, and changes nothing", async () => {
  const student = await aNewcomer(server);
  server.faces.answer = { outcome: "busy" };

  const response = await submit(server, student);

  expect(response.status).toBe(503);
  expect(await statusOf(server, student)).toMatchObject({ status: "none" });
});

test("the matcher's doubt is kept for the moderator", async () => {
  server.faces.answer = { outcome: "scored", score: 0.84, doubt: "same_picture" };

  await submit(server, await aNewcomer(server));

  const kept = await server.db.selectFrom("verifications").select("doubt").execute();
  expect(kept).toEqual([{ doubt: "same_picture" }]);
});

test("a student who is waiting on a moderator can't send more", async () => {
  const { student } = await aVerification(server);

  expect((await submit(server, student)).status).toBe(409);
});

test("a verified student can't send more", async () => {
  expect((await submit(server, await aStudent(server))).status).toBe(409);
});

test("not even a signed photo link opens an ID photo", async () => {
  const { idPhotoId } = await aVerification(server);

  const response = await server.visitor.get(privatePhoto(server, idPhotoId).url);

  expect(response.status).toBe(404);
});
