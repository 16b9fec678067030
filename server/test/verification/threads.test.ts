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

const compareBlanks = (signal = new AbortController().signal) =>
  matcher.compare(blank, blank, signal);

test("the real models find no face in a blank photo", async () => {
  expect(await compareBlanks()).toEqual({ outcome: "no_face", photo: "selfie" });
});

test("a pair that finds the queue full is turned away", async () => {
  const ahead = Promise.allSettled([compareBlanks(), compareBlanks(), compareBlanks()]);

  expect(await Promise.race([ahead, compareBlanks()])).toEqual({ outcome: "busy" });
});

test("pairs that were given up on leave the queue", async () => {
  const waiting = new AbortController();
  const ahead = Promise.allSettled([compareBlanks(waiting.signal), compareBlanks(waiting.signal)]);

  waiting.abort();
  await ahead;

  expect(await compareBlanks()).toMatchObject({ outcome: "no_face" });
});
