import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Card } from "@/components/bases/Card";
import { Chevron } from "@/components/bases/Chevron";
import { RentalHeading } from "@/components/cards/RentalHeading";
import { formatPrice } from "@/format/money";
import { StatusLine } from "./StatusLine";

export function BookingRow({ booking }: { booking: BookingSummary }): ReactNode {
  const { id, role, otherParty, rentalMinor, currency, needsYou } = booking;
  const who = `${role === "borrower" ? "From" : "To"} ${otherParty.name}`;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/booking/${id}`)}
      className="active:opacity-70"
    >
      <Card className={needsYou ? "gap-2 border-brand" : "gap-2"}>
        <RentalHeading
          title={booking.itemTitle}
          coverUrl={booking.coverUrl}
          dates={booking}
          detail={`${who} · ${formatPrice(rentalMinor, currency)}`}
          trailing={<Chevron />}
        />
        <StatusLine booking={booking} />
      </Card>
    </Pressable>
  );
}
