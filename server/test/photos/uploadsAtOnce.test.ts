import { request } from "node:http";
import { MAX_UPLOADS_AT_ONCE } from "../../src/middlewares/limitUploads";
import { aJpeg } from "../builders/photos";
import { aStudent } from "../builders/students";
import { eventually } from "../support/eventually";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const upload = async (student) =>
  (
    await server
      .as(student)
      .post("/photos")
      .attach("photo", await aJpeg(), "a.jpg")
  ).status;

function aStalledUpload(student) {
  const headers = {
    authorization: `Bearer ${server.tokenFor(student)}`,
    "content-type": "multipart/form-data; boundary=edge",
  };
  const stalled = request(`${server.url}/photos`, { method: "POST", headers });
  stalled.on("error", () => {}).write("--edge\r\n");
  return stalled;
}

/** Gives the function that hangs up on them all. */
async function stallUploadsUntilRefused(student) {
  const stalled = Array.from({ length: MAX_UPLOADS_AT_ONCE + 1 }, () => aStalledUpload(student));
  const refusal = await new Promise((resolve) =>
    stalled.forEach((one) => one.on("response", resolve)),
  );
  expect(refusal.statusCode).toBe(429);
  return () => stalled.forEach((one) => one.destroy());
}

test("an account with too many uploads under way doesn't hold up another", async () => {
  const hangUp = await stallUploadsUntilRefused(await aStudent(server));

  const status = await upload(await aStudent(server));
  hangUp();

  expect(status).toBe(201);
});

test("uploads that the phone gave up on stop counting", async () => {
  const student = await aStudent(server);
  const hangUp = await stallUploadsUntilRefused(student);

  hangUp();

  await eventually(async () => expect(await upload(student)).toBe(201));
});
