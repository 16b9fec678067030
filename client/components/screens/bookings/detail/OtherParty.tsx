import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Chevron } from "@/components/bases/Chevron";
import { PersonHeading } from "@/components/cards/PersonHeading";

/** Who the booking is with. A lister who can still be reached opens their store. */
export function OtherParty({ booking }: { booking: Booking }): ReactNode {
  const { role, otherParty, storeId, canMessage } = booking;
  const theirRole = role === "borrower" ? "Lister" : "Borrower";
  const heading = {
    person: otherParty,
    name: otherParty.name,
    detail: otherParty.active ? theirRole : "No longer active",
  };

  if (role === "lister" || !canMessage) return <PersonHeading {...heading} />;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens their store"
      onPress={() => router.push(`/store/${storeId}`)}
      className="active:opacity-60"
    >
      <PersonHeading {...heading} trailing={<Chevron />} />
    </Pressable>
  );
}
