import { BOOKING_ACTIONS, BOOKING_ROLES } from "@outlend/shared/rules/bookingStates";
import { addDays, dateAt, DAY_MS, HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { percentOf } from "@outlend/shared/rules/money";
import fc from "fast-check";
import { findBooking } from "../../src/models/bookings/bookingRow";
import { closeBookingsBetween } from "../../src/models/bookings/closeBookingsBetween";
import { closeBookingsOfSuspended } from "../../src/models/bookings/closeBookingsOfSuspended";
import { ruleOnDispute } from "../../src/models/bookings/ruleOnDispute";
import { GOOD_CARD } from "../builders/bookings";
import { aFriendsItem } from "../builders/earnings";
import { aLister } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";

const percent = fc.nat(100);
const which = fc.nat(9);
const event = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const anEvent = fc.oneof(
  event("request", 3, { daysAhead: fc.nat(12) }),
  event("moveForward", 10, { which }),
  event("tapAnything", 3, {
    which,
    taps: fc.array(
      fc.tuple(fc.constantFrom(...BOOKING_ROLES), fc.constantFrom(...BOOKING_ACTIONS)),
      { minLength: 1, maxLength: 3 },
    ),
  }),
  event("wait", 5, {
    ms: fc.constantFrom(MINUTE_MS, HOUR_MS, DAY_MS, 3 * DAY_MS, 8 * DAY_MS),
    jobsRun: fc.boolean(),
  }),
  event("fault", 5, {
    operation: fc.constantFrom("authorise", "renew", "capture", "void", "refund", "payOut"),
    fault: fc.constantFrom("refuse", "fail", "workThenFail"),
    calls: fc.integer({ min: 1, max: 3 }),
  }),
  event("stepIn", 2, { which, refundPct: percent, awardPct: percent, suspend: fc.boolean() }),
);

export const aHistory = fc.record({
  listing: fc.record({
    pricePerDayMinor: fc.integer({ min: 1, max: 9999 }),
    depositMinor: fc.constantFrom(0, 1, 4001),
    payoutSharePct: percent,
  }),
  events: fc.array(anEvent, { minLength: 10, maxLength: 30 }),
});

export function ruleOn(server, booking, { refundPct, awardPct }) {
  return ruleOnDispute(server, booking.id, {
    reason: "Ruled.",
    refundMinor: percentOf(booking.rentalMinor, refundPct),
    awardMinor: percentOf(booking.depositMinor, awardPct),
  });
}

const PATHS = {
  replaceCard: "card",
  newCode: "new-code",
  claimReturn: "return",
  confirmReturn: "return",
};

/** Plays a history on a new listing, and gives its lister. A refusal is fine, but a 500 isn't. */
export async function play(server, { listing, events }) {
  const { act, checkOut, read, passTime } = bookingCalls(server);
  const lister = await aLister(server, { payoutAccountId: "account_1" });
  const item = await aFriendsItem(server, lister, listing);
  const bookings = [];

  async function tap(booking, role, action) {
    const { handoverCode: code } = await findBooking(server, booking.id);
    const body = { code, card: GOOD_CARD, reason: "other" };
    expect((await act(booking, role, PATHS[action] ?? action, body)).status).not.toBe(500);
  }

  const happen = {
    async request({ daysAhead }) {
      const borrower = await aStudent(server);
      const startDate = addDays(dateAt(server.clock.now(), "Australia/Sydney"), daysAhead);
      const { status, body } = await checkOut(borrower, item, { startDate });
      expect(status).not.toBe(500);
      if (status === 201) bookings.push({ id: body.id, borrower, lister });
    },
    async moveForward(_event, booking) {
      const views = [await read(booking, "borrower"), await read(booking, "lister")];
      const mover = views.find(({ nextAction }) => nextAction);
      if (mover) await tap(booking, mover.role, mover.nextAction);
    },
    tapAnything: ({ taps }, booking) =>
      Promise.all(taps.map(([role, action]) => tap(booking, role, action))),
    wait: ({ ms, jobsRun }) => (jobsRun ? passTime(ms) : server.clock.advance(ms)),
    async fault({ operation, fault, calls }) {
      const canHappen = operation !== "void" || fault !== "refuse";
      if (canHappen) await server.payments.misbehave(operation, fault, calls);
    },
    async stepIn({ suspend, ...ruling }, { id, borrower }) {
      const booking = await findBooking(server, id);
      if (booking.state === "disputed") await ruleOn(server, booking, ruling);
      else if (suspend) await closeBookingsOfSuspended(server, borrower.id);
      else await closeBookingsBetween(server, lister.id, borrower.id);
    },
  };

  await happen.request({ daysAhead: 1 });
  for (const next of events) await happen[next.kind](next, bookings[next.which % bookings.length]);
  return lister;
}
