import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { otherActionsOf } from "./pageActions";
import type { BookingControls } from "./useBookingControls";

interface Props {
  booking: Booking;
  controls: BookingControls;
}

export function OtherActions({ booking, controls }: Props): ReactNode {
  const actions = otherActionsOf(booking);
  if (actions.length === 0) return null;
  return (
    <View className="gap-2">
      {actions.map((action) => (
        <Button
          key={action}
          {...controls.button(action)}
          variant={action === "cancel" ? "destructiveLink" : "secondary"}
        />
      ))}
    </View>
  );
}
