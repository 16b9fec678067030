import { dateRangeSchema } from "@outlend/shared/contracts/common";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { useItem } from "@/hooks/items/useItem";
import { useOfferNotifications } from "@/hooks/notifications/useOfferNotifications";
import { showDone } from "@/stores/snackbar";
import { CHECKOUT_TITLE, CheckoutForm } from "./CheckoutForm";

export function CheckoutScreen(): ReactNode {
  const params = useLocalSearchParams<{ itemId: string }>();
  const dates = dateRangeSchema.safeParse(params).data;
  const item = useItem(params.itemId);
  const offerNotifications = useOfferNotifications();
  const [bookingId, setBookingId] = useState<string>();

  function onRequested(id: string): void {
    setBookingId(id);
    showDone("Request sent");
    offerNotifications("request");
  }

  if (bookingId) return <Redirect href={`/booking/${bookingId}`} />;
  if (!dates) return <Redirect href={`/item/${params.itemId}`} />;
  if (item.data) {
    return <CheckoutForm item={item.data} firstDates={dates} onRequested={onRequested} />;
  }
  return <NotLoadedScreen title={CHECKOUT_TITLE} query={item} />;
}
