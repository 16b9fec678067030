import type { BookingState } from "@outlend/shared/rules/bookingStates";
import type { ReactNode } from "react";
import { Badge } from "@/components/bases/Badge";
import type { Tone } from "@/components/bases/tones";

const BADGES: Record<BookingState, { label: string; tone: Tone }> = {
  requested: { label: "Requested", tone: "warning" },
  accepted: { label: "Accepted", tone: "safety" },
  declined: { label: "Declined", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  handed_over: { label: "Handed over", tone: "brand" },
  returned: { label: "Returned", tone: "safety" },
  late: { label: "Late", tone: "danger" },
  disputed: { label: "In review", tone: "warning" },
  completed: { label: "Completed", tone: "neutral" },
};

export function BookingStateBadge({ state }: { state: BookingState }): ReactNode {
  return <Badge {...BADGES[state]} />;
}
