import type { ListedBooking } from "@outlend/shared/contracts/moderation/bookings";
import type { ReactNode } from "react";
import { PersonName } from "@/components/people/PersonName";
import { Ago } from "@/components/ui/Ago";
import type { EmptyStateProps } from "@/components/ui/EmptyState";
import { PagedTable } from "@/components/ui/PagedTable";
import { Titled } from "@/components/ui/Table";
import { formatMoney } from "@/format";
import type { List } from "@/hooks/useList";
import { BookingBadges } from "./BookingBadges";

interface Props {
  list: List<ListedBooking>;
  opensUnder: "/disputes" | "/bookings";
  empty: EmptyStateProps;
}

function atStake({ rentalMinor, depositMinor, currency }: ListedBooking): string {
  return `${formatMoney(rentalMinor, currency)} + ${formatMoney(depositMinor, currency)} deposit`;
}

export function BookingTable({ list, opensUnder, empty }: Props): ReactNode {
  return (
    <PagedTable
      list={list}
      empty={empty}
      linkTo={({ id }) => `${opensUnder}/${id}`}
      columns={{
        Outfit: (booking) => (
          <Titled
            title={booking.itemTitle}
            detail={<span className="whitespace-nowrap">{atStake(booking)}</span>}
          />
        ),
        Borrower: ({ borrower }) => <PersonName person={borrower} />,
        Lister: ({ lister }) => <PersonName person={lister} />,
        Status: (booking) => <BookingBadges booking={booking} />,
        When: ({ listedAt }) => <Ago moment={listedAt} />,
      }}
    />
  );
}
