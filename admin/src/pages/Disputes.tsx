import { bookingFileEndpoints } from "@outlend/shared/contracts/moderation/bookings";
import { Scale } from "lucide-react";
import type { ReactNode } from "react";
import { BookingTable } from "@/components/bookings/BookingTable";
import { Page } from "@/components/ui/Page";
import { Tabs } from "@/components/ui/Tabs";
import { useChoice } from "@/hooks/useFilter";
import { useList } from "@/hooks/useList";

const WHEN_EMPTY = {
  open: { title: "All clear", hint: "No booking is waiting for a moderator.", tone: "safety" },
  ruled: { title: "No rulings yet", hint: "Each ruling is kept here with its reason." },
} as const;

export function Disputes(): ReactNode {
  const status = useChoice("status", { open: "Open", ruled: "Ruled on" });
  const list = useList(bookingFileEndpoints.disputes, { query: { status: status.value } });
  return (
    <Page
      title="Disputes"
      about="Bookings that need a ruling, and outfits still out after a suspension."
      aside={<Tabs {...status} />}
    >
      <BookingTable
        list={list}
        opensUnder="/disputes"
        empty={{ icon: Scale, ...WHEN_EMPTY[status.value] }}
      />
    </Page>
  );
}
