import { deadlinesOf } from "../rules/bookingDeadlines";
import { BOOKING_STATES, isFinished, stateAfter, TRANSITIONS } from "../rules/bookingStates";

const unfinished = BOOKING_STATES.filter((state) => !isFinished(state));

function reachableFrom(state) {
  const reached = new Set([state]);
  for (const from of reached) {
    for (const { to } of Object.values(TRANSITIONS[from])) reached.add(to);
  }
  return [...reached];
}

test("every state can be reached from a request", () => {
  expect(reachableFrom("requested").sort()).toEqual([...BOOKING_STATES].sort());
});

test.each(unfinished)("a booking that is %s can still finish", (state) => {
  expect(reachableFrom(state).some(isFinished)).toBe(true);
});

test("only a dispute waits without a deadline", () => {
  const at = new Date("2035-06-01");
  const times = { createdAt: at, startsAt: at, dueAt: at, returnedAt: at, returnClaimedAt: null };

  expect(unfinished.filter((state) => deadlinesOf({ ...times, state }).length === 0)).toEqual([
    "disputed",
  ]);
});

test("a step is open only to those that the table names", () => {
  expect(stateAfter("requested", "accept", "lister")).toBe("accepted");
  expect(stateAfter("requested", "accept", "borrower")).toBeNull();
});
