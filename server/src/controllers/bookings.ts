import type { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { Context } from "../context";
import { acceptBooking } from "../models/bookings/acceptBooking";
import { cancelBooking } from "../models/bookings/cancelBooking";
import { declineBooking } from "../models/bookings/declineBooking";
import { getBooking } from "../models/bookings/getBooking";
import { handOver, issueNewCode } from "../models/bookings/handOver";
import { countBookingsNeeding, listBookings } from "../models/bookings/listBookings";
import { replaceCard } from "../models/bookings/replaceCard";
import { reportIssue } from "../models/bookings/reportIssue";
import { requestBooking } from "../models/bookings/requestBooking";
import { returnItem } from "../models/bookings/returnItem";
import type { Controllers } from "./controller";

interface ActionCall<Body> {
  caller: { id: string };
  params: { id: string };
  body?: Body;
}

/** Takes an action, and replies with the booking as it then stands. */
function thenShow<Body>(
  act: (context: Context, userId: string, id: string, body: Body) => Promise<void>,
): (context: Context, call: ActionCall<Body>) => Promise<Booking> {
  return async (context, { caller, params, body }) => {
    await act(context, caller.id, params.id, body as Body);
    return getBooking(context, caller.id, params.id);
  };
}

export const bookingControllers: Controllers<typeof bookingEndpoints> = {
  async request(context, { caller, headers, body }) {
    const id = await requestBooking(context, caller.id, headers["idempotency-key"], body);
    return getBooking(context, caller.id, id);
  },
  list: (context, { caller, query }) => listBookings(context, caller.id, query),
  counts: async (context, { caller }) =>
    caller.suspended ? { borrower: 0, lister: 0 } : countBookingsNeeding(context, caller.id),
  get: (context, { caller, params }) => getBooking(context, caller.id, params.id),
  accept: thenShow(acceptBooking),
  decline: thenShow(declineBooking),
  cancel: thenShow((context, userId, id, body) =>
    cancelBooking(context, userId, id, body.cancelRefundMinor),
  ),
  handover: thenShow((context, userId, id, { code }) => handOver(context, userId, id, code)),
  newCode: thenShow(issueNewCode),
  return: thenShow(returnItem),
  report: thenShow(reportIssue),
  replaceCard: thenShow((context, userId, id, { card }) => replaceCard(context, userId, id, card)),
};
