import { createThreadedFaceMatcher } from "../../src/services/faces/threadedFaceMatcher";
import { createLogger } from "../../src/services/logger";
import { aJpeg } from "../builders/photos";

let matcher;
let blank;
beforeEach(async () => {
  matcher = createThreadedFaceMatcher(1, createLogger("silent"), require.resolve("./realWorker"));
  blank = await aJpeg();
});
afterEach(() => matcher.close());

const compareBlanks = () => matcher.compare(blank, blank);

test("the real models find no face in a blank photo", async () => {
  expect(await compareBlanks()).toEqual({ outcome: "no_face", photo: "selfie" });
});

test("a pair that finds the queue full is turned away", async () => {
  const ahead = Promise.allSettled([compareBlanks(), compareBlanks(), compareBlanks()]);

  expect(await Promise.race([ahead, compareBlanks()])).toEqual({ outcome: "busy" });
});

test("a pair that can't be read doesn't stop the next", async () => {
  await expect(matcher.compare(Buffer.from("hello"), blank)).rejects.toBeDefined();

  expect(await compareBlanks()).toMatchObject({ outcome: "no_face" });
});
