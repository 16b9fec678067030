import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_REVIEW_LENGTH, newReviewSchema } from "@outlend/shared/contracts/reviews";
import { DAYS_REVIEW_STAYS_HIDDEN } from "@outlend/shared/rules/bookingDeadlines";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { FormField } from "@/components/bases/FormField";
import { Sheet } from "@/components/bases/Sheet";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { showFieldErrors } from "@/hooks/app/showFieldErrors";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { usePostReview } from "@/hooks/bookings/usePostReview";
import { showDone } from "@/stores/snackbar";
import { StarPicker } from "./StarPicker";
import type { BookingSheetProps } from "./useBookingControls";

export function ReviewSheet({ booking, open, onClose }: BookingSheetProps): ReactNode {
  const post = usePostReview(booking.id);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(newReviewSchema),
    defaultValues: { stars: 0, text: "" },
  });
  useAskBeforeLeaving(formState.dirtyFields.text === true);

  const send = handleSubmit((review) =>
    post.mutate(review, {
      onSuccess() {
        onClose();
        reset();
        showDone("Thanks for your review");
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={`Review ${booking.otherParty.name}`}
      footer={<SubmitButton label="Post review" mutation={post} onPress={send} />}
    >
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarPicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        control={control}
        name="text"
        label="How did it go? (optional)"
        hint={`Public once you've both posted, or after ${DAYS_REVIEW_STAYS_HIDDEN} days. Leave out contact details.`}
        maxLength={MAX_REVIEW_LENGTH}
        multiline
      />
    </Sheet>
  );
}
