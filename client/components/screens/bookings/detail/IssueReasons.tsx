import type { Booking } from "@outlend/shared/contracts/bookingViews";
import {
  BOOKING_ISSUE_LABELS,
  BOOKING_ISSUES,
  type BookingIssue,
} from "@outlend/shared/rules/bookingIssues";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Radio } from "@/components/bases/Radio";
import { RowGroup } from "@/components/bases/RowGroup";
import { HelplineRow } from "@/components/safety/HelplineRow";
import { EMERGENCY, KIDS_HELPLINE } from "@/content/helplines";

function couldApply(issue: BookingIssue, { role, state }: Booking): boolean {
  if (issue === "not_as_described") return role === "borrower";
  if (issue === "no_show") return state !== "returned";
  if (issue === "not_returned") {
    return role === "lister" && state !== "accepted" && state !== "returned";
  }
  return true;
}

interface Props {
  booking: Booking;
  value: BookingIssue | undefined;
  onChange(issue: BookingIssue): void;
}

export function IssueReasons({ booking, value, onChange }: Props): ReactNode {
  return (
    <>
      <View role="radiogroup" aria-label="What went wrong?">
        {BOOKING_ISSUES.filter((issue) => couldApply(issue, booking)).map((issue) => (
          <Radio
            key={issue}
            label={BOOKING_ISSUE_LABELS[issue]}
            chosen={issue === value}
            onChoose={() => onChange(issue)}
          />
        ))}
      </View>
      {value === "unsafe" && (
        <RowGroup>
          <HelplineRow helpline={EMERGENCY} />
          <HelplineRow helpline={KIDS_HELPLINE} />
        </RowGroup>
      )}
    </>
  );
}
