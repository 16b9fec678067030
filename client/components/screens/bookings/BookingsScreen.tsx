import type { BookingRole } from "@outlend/shared/rules/bookingStates";
import { useState, type ReactNode } from "react";
import { Screen } from "@/components/bases/Screen";
import { SegmentedTabs } from "@/components/bases/SegmentedTabs";
import { NotificationBell } from "@/components/header/NotificationBell";
import { TabHeader } from "@/components/header/TabHeader";
import { useAccount } from "@/hooks/auth/useAccount";
import { useBookingCounts } from "@/hooks/bookings/useBookingCounts";
import { BookingList } from "./BookingList";

export function BookingsScreen(): ReactNode {
  const { suspended } = useAccount();
  const counts = useBookingCounts();
  const onlyLendingWaits = counts.lister > 0 && counts.borrower === 0;
  const [role, setRole] = useState<BookingRole>(onlyLendingWaits ? "lister" : "borrower");

  const header = (
    <TabHeader title="Bookings" actions={!suspended && <NotificationBell />}>
      <SegmentedTabs<BookingRole>
        value={role}
        onChange={setRole}
        tabs={[
          { value: "borrower", label: "Borrowing", count: counts.borrower },
          { value: "lister", label: "Lending", count: counts.lister },
        ]}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <BookingList key={role} role={role} />
    </Screen>
  );
}
