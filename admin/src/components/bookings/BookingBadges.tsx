import type { ListedBooking } from "@outlend/shared/contracts/moderation/bookings";
import type { BookingState } from "@outlend/shared/rules/bookingStates";
import type { ReactNode } from "react";
import { UNDER_18 } from "@/components/people/PersonBadges";
import { Badge, type BadgeProps } from "@/components/ui/Badge";

/** Colour is kept for what may need a moderator. */
const STATES: Record<BookingState, BadgeProps> = {
  disputed: { label: "Disputed", tone: "warning" },
  late: { label: "Overdue", tone: "danger" },
  handed_over: { label: "Outfit out", tone: "brand" },
  requested: { label: "Requested" },
  accepted: { label: "Accepted" },
  returned: { label: "Returned" },
  completed: { label: "Completed" },
  declined: { label: "Declined" },
  cancelled: { label: "Cancelled" },
};

export function BookingBadges({
  booking,
}: {
  booking: Pick<ListedBooking, "state" | "involvesUnder18">;
}): ReactNode {
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      {booking.involvesUnder18 && <Badge {...UNDER_18} />}
      <Badge {...STATES[booking.state]} />
    </span>
  );
}
