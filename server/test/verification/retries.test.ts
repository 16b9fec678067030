import { DAY_MS, HOUR_MS, later } from "@outlend/shared/rules/dates";
import { aNewcomer, aVerification } from "../builders/verifications";
import { serverForEachTest } from "../support/testServer";
import { statusOf, submit } from "./calls";

const server = serverForEachTest();

async function aStudentWhoFailed(times) {
  const student = await aNewcomer(server);
  for (let made = 0; made < times; made += 1) {
    await aVerification(server, { student, matchScore: 0.2 });
  }
  return student;
}

test.each([
  [1, 3],
  [2, 2],
  [4, 0],
])("failure number %d leaves %d retries", async (failures, retriesLeft) => {
  const student = await aStudentWhoFailed(failures);

  expect(await statusOf(server, student)).toMatchObject({ status: "failed", retriesLeft });
});

test("the third retry can verify", async () => {
  const { body } = await submit(server, await aStudentWhoFailed(3));

  expect(body.status).toBe("verified");
});

test("a fourth retry within 24 hours is refused, however good the photos", async () => {
  const student = await aStudentWhoFailed(4);
  server.clock.advance(DAY_MS - 1);

  expect((await submit(server, student)).status).toBe(429);
});

test("the next retry is due 24 hours after the oldest", async () => {
  const student = await aStudentWhoFailed(3);
  const due = later(server.clock.now(), DAY_MS);
  server.clock.advance(HOUR_MS);
  await aVerification(server, { student, matchScore: 0.2 });

  expect((await statusOf(server, student)).retryAt).toBe(due.toISOString());
});

test("retries come back after 24 hours", async () => {
  const student = await aStudentWhoFailed(4);

  server.clock.advance(DAY_MS);

  expect(await statusOf(server, student)).toMatchObject({ retriesLeft: 3, retryAt: null });
});

test("retries sent all at once still stop at three", async () => {
  const student = await aStudentWhoFailed(1);
  server.faces.answer = { outcome: "scored", score: 0.2 };

  const responses = await Promise.all(Array.from({ length: 6 }, () => submit(server, student)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429, 429]);
});

test("a slow failure doesn't undo a match made meanwhile", async () => {
  const student = await aNewcomer(server);
  server.faces.compare = async () => {
    await aVerification(server, { student, matchScore: 0.9 });
    return { outcome: "scored", score: 0.2 };
  };

  await submit(server, student);

  expect((await statusOf(server, student)).status).toBe("verified");
});

test("a photo with no face uses no retry", async () => {
  const student = await aStudentWhoFailed(1);
  server.faces.answer = { outcome: "no_face", photo: "selfie" };

  await submit(server, student);

  expect((await statusOf(server, student)).retriesLeft).toBe(3);
});

test("a matcher failure uses no retry", async () => {
  server.faces.compare = () => Promise.reject(new Error("Out of memory"));

  const { body } = await submit(server, await aStudentWhoFailed(1));

  expect(body).toMatchObject({ status: "pending", retriesLeft: 3 });
});

test("photos with no face are limited to twelve an hour", async () => {
  const student = await aNewcomer(server);
  server.faces.answer = { outcome: "no_face", photo: "selfie" };
  for (let tries = 0; tries < 12; tries += 1) await submit(server, student);

  expect((await submit(server, student)).status).toBe(429);
});
