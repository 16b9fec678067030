import { addDays, countDays, dateAt, HOUR_MS } from "@outlend/shared/rules/dates";
import { quoteRental } from "@outlend/shared/rules/money";
import { randomUUID } from "node:crypto";
import { acceptBooking } from "../../src/models/bookings/acceptBooking";
import { findBooking } from "../../src/models/bookings/bookingRow";
import { cancelBooking } from "../../src/models/bookings/cancelBooking";
import { checkBooking } from "../../src/models/bookings/checkBooking";
import { declineBooking } from "../../src/models/bookings/declineBooking";
import { handOver } from "../../src/models/bookings/handOver";
import { reportIssue } from "../../src/models/bookings/reportIssue";
import { requestBooking } from "../../src/models/bookings/requestBooking";
import { returnItem } from "../../src/models/bookings/returnItem";
import { aLister, anItem } from "./items";
import { aStudent } from "./students";

export const GOOD_CARD = { number: "4242424242424242", expMonth: 12, expYear: 2045, cvc: "123" };
export const REFUSED_CARD = { ...GOOD_CARD, number: "4000000000000002" };

/** The body of POST /bookings: three days, starting in nine. On a new fake clock, 10–12 June. */
export function aCheckout({ clock }, item, overrides = {}) {
  const startDate = overrides.startDate ?? addDays(dateAt(clock.now(), "Australia/Sydney"), 9);
  const endDate = overrides.endDate ?? addDays(startDate, 2);
  return {
    itemId: item.id,
    meetingPlace: "Main library entrance",
    safetyConfirmed: true,
    totalMinor: quoteRental(item, countDays({ startDate, endDate })).totalMinor,
    card: GOOD_CARD,
    ...overrides,
    startDate,
    endDate,
  };
}

/** For each state: the one before it, and what leads on from there. */
const WAYS_IN = {
  accepted: ["requested", (context, { id, listerId }) => acceptBooking(context, listerId, id)],
  declined: ["requested", (context, { id, listerId }) => declineBooking(context, listerId, id)],
  cancelled: ["requested", (context, { id, borrowerId }) => cancelBooking(context, borrowerId, id)],
  handed_over: [
    "accepted",
    (context, { id, borrowerId, handoverCode }) => handOver(context, borrowerId, id, handoverCode),
  ],
  returned: ["handed_over", (context, { id, listerId }) => returnItem(context, listerId, id)],
  disputed: [
    "handed_over",
    (context, { id, listerId }) =>
      reportIssue(context, listerId, id, { reason: "damaged", details: "", photoIds: [] }),
  ],
  late: [
    "handed_over",
    (context, { id, dueAt }) => {
      context.clock.set(dueAt);
      return checkBooking(context, id);
    },
  ],
  completed: [
    "returned",
    (context, { id }) => {
      context.clock.advance(48 * HOUR_MS);
      return checkBooking(context, id);
    },
  ],
};

async function reach(context, booking, state) {
  if (state === "requested") return;
  const [before, leadOn] = WAYS_IN[state];
  await reach(context, booking, before);
  await leadOn(context, booking);
}

/**
 * A booking taken to a state through the real models: 3 days at 7.50, with a 40.00 deposit. Reaching
 * `late` or `completed` moves the clock. Other options are fields of the checkout.
 */
export async function aBooking(
  context,
  { state = "requested", lister, borrower, item, ...fields } = {},
) {
  if (!item) {
    lister ??= await aLister(context, { displayName: "Zoe Park" });
    item = await anItem(context, lister);
  }
  borrower ??= await aStudent(context);

  const id = await requestBooking(
    context,
    borrower.id,
    randomUUID(),
    aCheckout(context, item, fields),
  );
  await reach(context, await findBooking(context, id), state);
  return { ...(await findBooking(context, id)), lister, borrower, item };
}
