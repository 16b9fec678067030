import { randomUUID } from "node:crypto";
import { deleteAccount } from "../../../src/models/accounts/deleteAccount";
import { acceptBooking } from "../../../src/models/bookings/acceptBooking";
import { postReview } from "../../../src/models/reviews/postReview";
import { aBooking, aCheckout, GOOD_CARD } from "../../builders/bookings";
import { BANK_ACCOUNT } from "../../builders/earnings";
import { aLister, anItem } from "../../builders/items";
import { aPhoto } from "../../builders/photos";
import { runDueJobs } from "../../support/runJobs";
import { about, ANYONE, EVEN_SUSPENDED, having, own, row, STUDENTS, VERIFIED } from "./access";
import { aFriend } from "./stores";

const REVIEW = { stars: 5, text: "Lovely to deal with." };

export const lent =
  (state) =>
  ({ server, owner }) =>
    aBooking(server, { state, lister: owner });
const borrowed =
  (state) =>
  ({ server, owner }) =>
    aBooking(server, { state, borrower: owner });
export const anothersItem = async ({ server }) => anItem(server, await aLister(server));

async function aBookingWithRefusedCard(scene) {
  const booking = await borrowed("requested")(scene);
  await scene.server.payments.misbehave("capture", "refuse", 1);
  await expect(acceptBooking(scene.server, booking.listerId, booking.id)).rejects.toThrow();
  return booking;
}

async function aReviewedStore(scene) {
  const { id, borrowerId, listerId } = await lent("returned")(scene);
  for (const author of [borrowerId, listerId]) await postReview(scene.server, author, id, REVIEW);
  return scene.owner.store;
}

async function aClaimCode({ server }) {
  const { lister } = await aBooking(server, { state: "returned" });
  await deleteAccount(server, lister.id);
  await runDueJobs(server);
  const mail = server.mail.sent.find(({ to, text }) => to === lister.email && /claim/i.test(text));
  return mail.text.match(/^\S+$/m)[0];
}

export const BOOKING_ROUTES = {
  "POST /bookings": row(VERIFIED, async (scene) => ({
    headers: { "idempotency-key": randomUUID() },
    body: aCheckout(scene.server, await anothersItem(scene)),
  })),
  "GET /bookings": row(EVEN_SUSPENDED, having(borrowed("requested"))),
  "GET /bookings/counts": row(EVEN_SUSPENDED),
  "GET /bookings/:id": row(own(EVEN_SUSPENDED), about(lent("accepted"))),
  "POST /bookings/:id/accept": row(own(STUDENTS), about(lent("requested"))),
  "POST /bookings/:id/decline": row(own(STUDENTS), about(lent("requested"))),
  "POST /bookings/:id/cancel": row(
    own(STUDENTS),
    about(borrowed("accepted"), { body: { cancelRefundMinor: 2250 } }),
  ),
  "POST /bookings/:id/handover": row(own(STUDENTS), async (scene) => {
    const { id, handoverCode } = await borrowed("accepted")(scene);
    return { params: { id }, body: { code: handoverCode } };
  }),
  "POST /bookings/:id/new-code": row(own(STUDENTS), about(lent("accepted"))),
  "POST /bookings/:id/return": row(own(STUDENTS), about(lent("handed_over"))),
  "POST /bookings/:id/report": row(own(STUDENTS), async (scene) => ({
    params: { id: (await lent("handed_over")(scene)).id },
    body: {
      reason: "damaged",
      details: "The hem is torn.",
      photoIds: [(await aPhoto(scene.server, scene.owner)).id],
    },
  })),
  "POST /bookings/:id/card": row(
    own(STUDENTS),
    about(aBookingWithRefusedCard, { body: { card: GOOD_CARD } }),
  ),

  "POST /bookings/:id/review": row(own(STUDENTS), about(borrowed("returned"), { body: REVIEW })),
  "GET /stores/:id/reviews": row(STUDENTS, about(aReviewedStore)),

  "GET /me/earnings": row(STUDENTS, having(aFriend)),
  "GET /me/earnings/bookings": row(STUDENTS, having(lent("accepted"))),
  "POST /me/earnings/friends/:id/settle": row(
    own(STUDENTS),
    about(aFriend, { body: { owedMinor: 0 } }),
  ),
  "PUT /me/payout-account": row(STUDENTS, { body: BANK_ACCOUNT }),
  "POST /earnings-claims": row(ANYONE, async (scene) => ({
    body: { ...BANK_ACCOUNT, code: await aClaimCode(scene) },
  })),
  "POST /earnings-claims/codes": row(ANYONE, ({ owner }) => ({ body: { email: owner.email } })),
};
