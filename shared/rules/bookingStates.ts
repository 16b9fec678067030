export const BOOKING_STATES = [
  "requested",
  "accepted",
  "declined",
  "cancelled",
  "handed_over",
  "returned",
  "late",
  "disputed",
  "completed",
] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

export const BOOKING_ROLES = ["borrower", "lister"] as const;
export type BookingRole = (typeof BOOKING_ROLES)[number];

/** `outlend` acts when a deadline passes, or after a block, a suspension or a deletion. */
export const BOOKING_ACTORS = [...BOOKING_ROLES, "moderator", "outlend"] as const;
export type BookingActor = (typeof BOOKING_ACTORS)[number];

/** The steps that have a button in the app. */
export const BOOKING_ACTIONS = [
  "accept",
  "decline",
  "replaceCard",
  "handover",
  "newCode",
  "claimReturn",
  "confirmReturn",
  "cancel",
  "report",
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export const BOOKING_STEPS = [
  "request",
  ...BOOKING_ACTIONS,
  "expire",
  "markLate",
  "escalate",
  "complete",
] as const;
export type BookingStep = (typeof BOOKING_STEPS)[number];

interface Transition {
  by: BookingActor[];
  to: BookingState;
}

/** From each state: the steps that may be taken, by whom, and where they lead. */
export const TRANSITIONS: Record<BookingState, Partial<Record<BookingStep, Transition>>> = {
  requested: {
    accept: { by: ["lister"], to: "accepted" },
    decline: { by: ["lister", "outlend"], to: "declined" },
    expire: { by: ["outlend"], to: "declined" },
    cancel: { by: ["borrower", "outlend"], to: "cancelled" },
    replaceCard: { by: ["borrower"], to: "requested" },
  },
  accepted: {
    handover: { by: ["borrower"], to: "handed_over" },
    cancel: { by: ["borrower", "lister", "outlend"], to: "cancelled" },
    report: { by: ["borrower", "lister"], to: "disputed" },
    escalate: { by: ["outlend"], to: "disputed" },
    newCode: { by: ["lister"], to: "accepted" },
    replaceCard: { by: ["borrower"], to: "accepted" },
  },
  handed_over: {
    claimReturn: { by: ["borrower"], to: "handed_over" },
    confirmReturn: { by: ["lister", "moderator"], to: "returned" },
    markLate: { by: ["outlend"], to: "late" },
    report: { by: ["borrower", "lister"], to: "disputed" },
    escalate: { by: ["outlend"], to: "disputed" },
    replaceCard: { by: ["borrower"], to: "handed_over" },
  },
  late: {
    claimReturn: { by: ["borrower"], to: "late" },
    confirmReturn: { by: ["lister", "moderator"], to: "returned" },
    report: { by: ["borrower", "lister"], to: "disputed" },
    escalate: { by: ["outlend"], to: "disputed" },
    replaceCard: { by: ["borrower"], to: "late" },
  },
  returned: {
    complete: { by: ["outlend"], to: "completed" },
    report: { by: ["borrower", "lister"], to: "disputed" },
    replaceCard: { by: ["borrower"], to: "returned" },
  },
  disputed: {
    complete: { by: ["moderator"], to: "completed" },
    cancel: { by: ["moderator"], to: "cancelled" },
    confirmReturn: { by: ["lister", "moderator"], to: "disputed" },
    report: { by: ["borrower", "lister"], to: "disputed" },
    replaceCard: { by: ["borrower"], to: "disputed" },
  },
  declined: {},
  cancelled: {},
  completed: {},
};

/** Where this step leads, or null if this actor can't take it from here. */
export function stateAfter(
  state: BookingState,
  step: BookingStep,
  actor: BookingActor,
): BookingState | null {
  const transition = TRANSITIONS[state][step];
  return transition?.by.includes(actor) ? transition.to : null;
}

/** The borrower has the outfit. */
export function isOut(state: BookingState): boolean {
  return state === "handed_over" || state === "late";
}

export function isFinished(state: BookingState): boolean {
  return Object.keys(TRANSITIONS[state]).length === 0;
}

/** Finished without a rental. */
export function isCalledOff(state: BookingState): boolean {
  return state === "declined" || state === "cancelled";
}
