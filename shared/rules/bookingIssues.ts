/** What either party can report about a booking. */
export const BOOKING_ISSUE_LABELS = {
  no_show: "They didn't show up",
  not_as_described: "The outfit isn't as described",
  damaged: "The outfit is damaged",
  not_returned: "The outfit hasn't come back",
  unsafe: "I felt unsafe",
  other: "Something else",
} as const;
export type BookingIssue = keyof typeof BOOKING_ISSUE_LABELS;

export const BOOKING_ISSUES = Object.keys(BOOKING_ISSUE_LABELS) as BookingIssue[];
