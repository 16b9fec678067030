import { zodResolver } from "@hookform/resolvers/zod";
import { issueReportSchema } from "@outlend/shared/contracts/bookings";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { FieldError } from "@/components/bases/FieldError";
import { FormField } from "@/components/bases/FormField";
import { Sheet } from "@/components/bases/Sheet";
import { SubmitButton } from "@/components/bases/SubmitButton";
import { Text } from "@/components/bases/Text";
import { useAskBeforeLeaving } from "@/hooks/app/useAskBeforeLeaving";
import { useReportIssue } from "@/hooks/bookings/useReportIssue";
import { showDone } from "@/stores/snackbar";
import { labelFor } from "./actionWording";
import { IssuePhotos } from "./IssuePhotos";
import { IssueReasons } from "./IssueReasons";
import type { BookingSheetProps } from "./useBookingControls";

const formSchema = issueReportSchema
  .omit({ photoIds: true })
  .extend({ photos: z.array(z.string()) });

export function ReportIssueSheet({ booking, open, onClose }: BookingSheetProps): ReactNode {
  const report = useReportIssue(booking.id);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: undefined, details: "", photos: [] },
  });
  useAskBeforeLeaving(formState.isDirty);

  const send = handleSubmit((written) =>
    report.mutate(written, {
      onSuccess() {
        onClose();
        reset();
        showDone("Sent to a moderator");
      },
    }),
  );

  const [refusedField] = Object.values(report.error?.fields ?? {});
  const footer = (
    <>
      <FieldError message={formState.errors.reason?.message ?? refusedField} />
      <SubmitButton label="Send report" mutation={report} onPress={send} />
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title={labelFor("report", booking)} footer={footer}>
      <Text variant="detail">
        {`The booking and its money wait for a moderator. ${booking.otherParty.name} sees that there's a report, but not what it says.`}
      </Text>
      <Controller
        control={control}
        name="reason"
        render={({ field }) => (
          <IssueReasons booking={booking} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField control={control} name="details" label="What happened?" multiline />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => <IssuePhotos photos={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
