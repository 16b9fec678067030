import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { DAYS_REVIEW_STAYS_HIDDEN } from "@outlend/shared/rules/bookingDeadlines";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { ReviewCard } from "@/components/cards/ReviewCard";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { useAccount } from "@/hooks/auth/useAccount";

export function BookingReviews({ booking }: { booking: Booking }): ReactNode {
  const { mine, theirs, theirsWaiting, canPost } = booking.reviews;
  const { name } = booking.otherParty;
  const { suspended } = useAccount();
  const [reporting, setReporting] = useState(false);

  if (theirsWaiting && canPost) {
    return (
      <Notice
        tone="brand"
        icon="star"
        title={`${name} has reviewed you`}
        message="Leave yours to read it."
      />
    );
  }
  if (!mine && !theirs) return null;
  return (
    <View className="gap-2">
      <Text variant="subheading">Reviews</Text>
      {theirs && (
        <>
          <ReviewCard review={theirs} onReport={suspended ? undefined : () => setReporting(true)} />
          <SafetySheet
            open={reporting}
            onClose={() => setReporting(false)}
            person={theirs.author}
            about={{ kind: "review", id: theirs.id }}
          />
        </>
      )}
      {mine && <ReviewCard review={mine} />}
      {mine?.revealed === false && (
        <Text variant="caption">
          {`Only you can see this until ${name} posts theirs, or ${DAYS_REVIEW_STAYS_HIDDEN} days pass.`}
        </Text>
      )}
    </View>
  );
}
