import type { Booking } from "@outlend/shared/contracts/bookingViews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { useOnline } from "@/hooks/app/useOnline";
import { HandoverEntry } from "./HandoverEntry";
import { mainActionOf } from "./pageActions";
import type { BookingControls } from "./useBookingControls";

interface Props {
  booking: Booking;
  controls: BookingControls;
}

function Buttons({ booking, controls }: Props): ReactNode {
  const action = mainActionOf(booking);
  switch (action) {
    case null:
      return null;
    case "handover":
      return <HandoverEntry booking={booking} />;
    case "accept":
      return (
        <View className="flex-row gap-2">
          <Button {...controls.button("decline")} variant="secondary" className="flex-1" />
          <Button {...controls.button("accept")} className="flex-1" />
        </View>
      );
    default:
      return <Button {...controls.button(action)} />;
  }
}

export function MainAction({ booking, controls }: Props): ReactNode {
  const online = useOnline();
  if (booking.processing) {
    return (
      <Notice
        tone="brand"
        icon="hourglass-outline"
        title="Processing"
        message="This page updates by itself."
      />
    );
  }
  return (
    <>
      <Buttons booking={booking} controls={controls} />
      {!online && (
        <Text variant="caption" className="text-center">
          This step needs a connection.
        </Text>
      )}
    </>
  );
}
