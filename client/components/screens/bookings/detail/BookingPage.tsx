import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { isCalledOff } from "@outlend/shared/rules/bookingStates";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { IconButton } from "@/components/bases/IconButton";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { StatusLine } from "@/components/screens/bookings/StatusLine";
import type { Moment } from "@/content/tips";
import { useAccount } from "@/hooks/auth/useAccount";
import { AgreedOutfit } from "./AgreedOutfit";
import { BookingReviews } from "./BookingReviews";
import { HandoverCode } from "./HandoverCode";
import { MainAction } from "./MainAction";
import { MeetingCard } from "./MeetingCard";
import { MoneyCard } from "./MoneyCard";
import { OtherActions } from "./OtherActions";
import { mainActionOf } from "./pageActions";
import { ReplaceCardSheet } from "./ReplaceCardSheet";
import { ReportIssueSheet } from "./ReportIssueSheet";
import { ReviewSheet } from "./ReviewSheet";
import { Timeline } from "./Timeline";
import { useBookingControls } from "./useBookingControls";

function safetyMoment({ state, role, returnClaimedAt }: Booking): Moment | null {
  if (state === "requested") return "accepting";
  if (state === "accepted") return "handover";
  if (state !== "handed_over" && state !== "late") return null;
  // Once the borrower has given it back, all that is left is the lister's check.
  if (returnClaimedAt) return role === "lister" ? "return" : null;
  return state === "late" ? "overdue" : "return";
}

interface Props {
  booking: Booking;
  onRefresh(): Promise<unknown>;
}

export function BookingPage({ booking, onRefresh }: Props): ReactNode {
  const { suspended } = useAccount();
  const controls = useBookingControls(booking);
  const moment = safetyMoment(booking);
  const hasMainAction = mainActionOf(booking) !== null || booking.processing;
  const needsAnOutfit = booking.role === "borrower" && isCalledOff(booking.state) && !suspended;

  const header = (
    <BackHeader
      title={booking.role === "borrower" ? "Borrowing" : "Lending"}
      actions={
        !suspended && (
          <IconButton
            icon="shield-outline"
            label="Report or block"
            onPress={() => controls.openSheet("safety")}
          />
        )
      }
    />
  );
  return (
    <ScrollScreen
      header={header}
      footer={hasMainAction && <MainAction booking={booking} controls={controls} />}
      onRefresh={onRefresh}
    >
      <Card>
        <AgreedOutfit booking={booking} />
        <StatusLine booking={booking} />
        <Text aria-live="polite">{booking.guidance}</Text>
        {needsAnOutfit && (
          <Button label="Find another outfit" onPress={() => router.dismissTo("/")} />
        )}
      </Card>
      {booking.actions.includes("newCode") && <HandoverCode booking={booking} />}
      {moment && <SafetyReminder moment={moment} role={booking.role} />}
      <BookingReviews booking={booking} />
      <MeetingCard booking={booking} />
      <MoneyCard booking={booking} />
      <Timeline events={booking.timeline} />
      <OtherActions booking={booking} controls={controls} />

      <ReportIssueSheet booking={booking} {...controls.sheet("report")} />
      <ReplaceCardSheet booking={booking} {...controls.sheet("replaceCard")} />
      <ReviewSheet booking={booking} {...controls.sheet("review")} />
      <SafetySheet person={booking.otherParty} {...controls.sheet("safety")} />
    </ScrollScreen>
  );
}
