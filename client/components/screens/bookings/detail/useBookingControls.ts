import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { useState } from "react";
import { useOnline } from "@/hooks/app/useOnline";
import { useOneTapAction } from "@/hooks/bookings/useOneTapAction";
import { askToConfirm } from "@/stores/confirmation";
import { showFailure } from "@/stores/snackbar";
import { labelFor, questionBefore } from "./actionWording";
import type { PageAction } from "./pageActions";

type SheetName = "report" | "replaceCard" | "review" | "safety";
/** The handover has its four boxes instead. */
type ButtonAction = Exclude<PageAction, "handover">;

export interface BookingSheetProps {
  booking: Booking;
  open: boolean;
  onClose(): void;
}

export interface BookingControls {
  /** The props of an action's button. */
  button(action: ButtonAction): {
    label: string;
    busy: boolean;
    disabled: boolean;
    onPress(): void;
  };
  /** The props of a sheet. One is open at a time. */
  sheet(name: SheetName): Omit<BookingSheetProps, "booking">;
  openSheet(name: SheetName): void;
}

export function useBookingControls(booking: Booking): BookingControls {
  const online = useOnline();
  const { mutate, isPending, variables } = useOneTapAction(booking.id);
  const [shownSheet, setShownSheet] = useState<SheetName | null>(null);

  async function start(action: ButtonAction): Promise<void> {
    if (action === "report" || action === "replaceCard" || action === "review") {
      return setShownSheet(action);
    }

    const question = questionBefore(action, booking);
    if (question && !(await askToConfirm(question))) return;
    mutate({ action, cancelRefundMinor: booking.cancelRefundMinor }, { onError: showFailure });
  }

  return {
    button(action) {
      const busy = isPending && variables.action === action;
      const disabled = !online || (isPending && !busy);
      return { label: labelFor(action, booking), busy, disabled, onPress: () => start(action) };
    },
    sheet: (name) => ({ open: shownSheet === name, onClose: () => setShownSheet(null) }),
    openSheet: setShownSheet,
  };
}
