import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { itemEndpoints } from "@outlend/shared/contracts/items";
import { allowedActions, MAX_CODE_MISSES, nextAction } from "@outlend/shared/rules/bookingActions";
import { randomUUID } from "node:crypto";
import { aPublicUser, MY_ID } from "./accounts";
import { anItem } from "./items";
import { aPhoto } from "./photos";
import { aPage } from "./stores";

/** Friday 1 June 2035, 10 am in Sydney. */
export const NOW = "2035-06-01T00:00:00.000Z";
export const DUE_AT = "2035-06-10T10:00:00.000Z";

export const NO_REVIEWS = { canPost: false, mine: null, theirs: null, theirsWaiting: false };

const ONLY_FOR = {
  borrower: { card: { brand: "Visa", last4: "4242" } },
  lister: {
    handoverCode: "0427",
    commissionMinor: 225,
    friendShareMinor: 0,
    runnerShareMinor: 2025,
  },
};

export const aStep = (overrides = {}) => ({
  step: "request",
  actor: "borrower",
  state: "requested",
  note: "",
  createdAt: NOW,
  ...overrides,
});

/** The buttons that the real state table gives this party. */
function buttonsOf(booking) {
  const facts = {
    ...booking,
    createdAt: new Date(NOW),
    dueAt: new Date(booking.dueAt),
    capturing: booking.processing,
    codeMisses: booking.codeLocked ? MAX_CODE_MISSES : 0,
    handedOverAt: new Date(NOW),
  };
  return {
    actions: allowedActions(facts, booking.role, new Date(NOW)),
    nextAction: nextAction(facts, booking.role, new Date(NOW)),
  };
}

/** Three days at $7.50, from Friday 8 June 2035, with a $40 deposit. */
export function aBooking({ role = "borrower", otherParty = aPublicUser(), ...overrides } = {}) {
  const item = anItem();
  const booking = {
    id: randomUUID(),
    state: "requested",
    role,
    otherParty,
    borrowerId: role === "borrower" ? MY_ID : otherParty.id,
    listerId: role === "lister" ? MY_ID : otherParty.id,
    item: { ...item, photos: [aPhoto()] },
    itemId: item.id,
    itemTitle: item.title,
    coverUrl: item.coverUrl,
    storeId: item.storeId,
    paymentId: randomUUID(),
    startDate: "2035-06-08",
    endDate: "2035-06-10",
    days: 3,
    timeZone: "Australia/Sydney",
    startsAt: "2035-06-07T14:00:00.000Z",
    dueAt: DUE_AT,
    returnClaimedAt: null,
    meetingPlace: "Campus library",
    currency: "AUD",
    rentalMinor: 2250,
    depositMinor: 4000,
    totalMinor: 6250,
    refundMinor: 0,
    awardMinor: 0,
    cancelRefundMinor: null,
    needsYou: false,
    deadline: null,
    guidance: "Here is what happens next.",
    canMessage: true,
    timeline: [aStep()],
    processing: false,
    cardProblem: null,
    codeLocked: false,
    reviews: NO_REVIEWS,
    createdAt: NOW,
    ...ONLY_FOR[role],
    ...overrides,
  };
  return { ...buttonsOf(booking), ...booking };
}

export const someEarnings = (overrides = {}) => ({
  currency: "AUD",
  pendingMinor: 0,
  readyMinor: 0,
  paidMinor: 0,
  commissionMinor: 0,
  payoutAccount: null,
  friends: [],
  ...overrides,
});

export const bookingAnswers = () => [
  [itemEndpoints.get, ({ params }) => anItem(params)],
  [bookingEndpoints.list, aPage()],
  [bookingEndpoints.counts, { borrower: 0, lister: 0 }],
  [bookingEndpoints.get, ({ params }) => aBooking(params)],
  [earningsEndpoints.get, someEarnings()],
  [earningsEndpoints.list, aPage()],
];
