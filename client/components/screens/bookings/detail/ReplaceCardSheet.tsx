import { zodResolver } from "@hookform/resolvers/zod";
import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { BLANK_CARD, typedCardSchema } from "@outlend/shared/rules/cardEntry";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { Sheet } from "@/components/bases/Sheet";
import { Text } from "@/components/bases/Text";
import { CardFields } from "@/components/payments/CardFields";
import { PayButton } from "@/components/payments/PayButton";
import { formatAmount } from "@/format/money";
import { useReplaceCard } from "@/hooks/bookings/useReplaceCard";
import { showDone } from "@/stores/snackbar";
import type { BookingSheetProps } from "./useBookingControls";

const formSchema = z.object({ card: typedCardSchema });

function whatIsHeld({ state, totalMinor, depositMinor, currency }: Booking): string {
  return state === "requested"
    ? `We'll hold ${formatAmount(totalMinor, currency)} on this card instead. You pay the rental only if it's accepted.`
    : `We couldn't keep the ${formatAmount(depositMinor, currency)} deposit held on your card, so we'll hold it on this one. It isn't charged.`;
}

export function ReplaceCardSheet({ booking, open, onClose }: BookingSheetProps): ReactNode {
  const replace = useReplaceCard(booking.id);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { card: BLANK_CARD },
    mode: "onTouched",
  });

  function onSuccess(): void {
    onClose();
    form.reset();
    showDone("Card changed");
  }

  const send = form.handleSubmit(({ card }) => replace.mutate(card, { onSuccess }));
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Another card"
      footer={<PayButton label="Use this card" payment={replace} onPress={send} />}
    >
      <Text variant="detail">{whatIsHeld(booking)}</Text>
      <FormProvider {...form}>
        <CardFields />
      </FormProvider>
    </Sheet>
  );
}
