import type { Listing } from "@outlend/shared/contracts/listings";
import { isOut } from "@outlend/shared/rules/bookingStates";
import type { ReactNode } from "react";
import { allResults } from "@/api/paging";
import { Badge } from "@/components/bases/Badge";
import { formatDay } from "@/format/dates";
import { useBookings } from "@/hooks/bookings/useBookings";

/** Says that an outfit is overdue or out, or else when it is next booked. */
export function WhereaboutsBadge({ listing }: { listing: Listing }): ReactNode {
  const lending = allResults(useBookings("lister").data);
  const rental = lending.find(({ itemId, state }) => itemId === listing.id && isOut(state));
  const [next] = listing.bookingBlocks;

  if (rental?.state === "late") return <Badge tone="danger" icon="time-outline" label="Overdue" />;
  if (rental) return <Badge tone="brand" label={`Out until ${formatDay(rental.endDate)}`} />;
  return next && <Badge tone="safety" label={`Booked ${formatDay(next.startDate)}`} />;
}
