import type { Review } from "@outlend/shared/contracts/reviews";
import { useState, type ReactElement, type ReactNode } from "react";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { ReviewCard } from "@/components/cards/ReviewCard";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { useAccount } from "@/hooks/auth/useAccount";
import { useStoreReviews } from "@/hooks/stores/useStoreReviews";

export function StoreReviews({
  storeId,
  header,
}: {
  storeId: string;
  header: ReactElement;
}): ReactNode {
  const account = useAccount();
  const reviews = useStoreReviews(storeId);
  const [report, setReport] = useState<{ review: Review; open: boolean }>();
  return (
    <>
      <PagedList
        query={reviews}
        ListHeaderComponent={header}
        empty={
          <NextStep
            icon="star-outline"
            title="No reviews yet"
            message="Borrow something here and yours could be the first."
          />
        }
        renderItem={({ item: review }) => (
          <ReviewCard
            review={review}
            onReport={
              review.authorId === account.id ? undefined : () => setReport({ review, open: true })
            }
          />
        )}
      />
      {report && (
        <SafetySheet
          key={report.review.id}
          open={report.open}
          onClose={() => setReport({ ...report, open: false })}
          person={report.review.author}
          about={{ kind: "review", id: report.review.id }}
        />
      )}
    </>
  );
}
