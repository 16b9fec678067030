import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import type { BookingControls } from "./useBookingControls";

/** Whatever else is allowed, apart from what is pinned to the bottom. */
export function OtherActions({
  booking,
  controls,
}: {
  booking: Booking;
  controls: BookingControls;
}): ReactNode {
  const { nextAction, reviews } = booking;
  const actions = booking.actions
    .filter((action) => action !== "handover")
    .filter((action) => action !== "decline" && action !== nextAction);
  const reviewIsUnpinned = reviews.canPost && nextAction !== null;

  if (actions.length === 0 && !reviewIsUnpinned) return null;
  return (
    <View className="gap-2">
      {reviewIsUnpinned && (
        <Button
          label="Leave a review"
          variant="secondary"
          onPress={() => controls.openSheet("review")}
        />
      )}
      {actions
        .filter((action) => action !== "cancel")
        .map((action) => (
          <Button key={action} {...controls.button(action)} variant="secondary" />
        ))}
      {actions.includes("cancel") && (
        <Button {...controls.button("cancel")} variant="destructiveLink" />
      )}
    </View>
  );
}
