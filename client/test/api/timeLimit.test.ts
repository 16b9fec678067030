import { startTimeLimit } from "@/api/timeLimit";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] }));

test("an upload that keeps moving outlasts 15 seconds", () => {
  const limit = startTimeLimit(undefined);

  jest.advanceTimersByTime(14_000);
  limit.restart();
  jest.advanceTimersByTime(14_000);

  expect(limit.signal.aborted).toBe(false);
});

test("an upload that stalls for 15 seconds is ended", () => {
  const limit = startTimeLimit(undefined);

  limit.restart();
  jest.advanceTimersByTime(15_000);

  expect(limit.signal.aborted).toBe(true);
});
