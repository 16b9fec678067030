import { zodResolver } from "@hookform/resolvers/zod";
import { rulingSchema } from "@outlend/shared/contracts/bookings";
import {
  bookingFileEndpoints,
  type BookingFile,
} from "@outlend/shared/contracts/moderation/bookings";
import { parsePrice } from "@outlend/shared/rules/prices";
import { rulingProblems } from "@outlend/shared/rules/settlement";
import type { KeyboardEvent, ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Form, Submit } from "@/components/ui/Form";
import { Notice } from "@/components/ui/Notice";
import { formatMoney } from "@/format";
import { useAction } from "@/hooks/useAction";
import { WhoGetsWhat } from "./WhoGetsWhat";

const typedAmount = z
  .string()
  .transform((text) => parsePrice(text.trim() || "0"))
  .pipe(z.number("Enter an amount, like 7.50."));
const amountsSchema = z.object({ refundMinor: typedAmount, awardMinor: typedAmount });
const formSchema = rulingSchema.extend(amountsSchema.shape);

/** A ruling is final, so Enter after an amount mustn't send it. */
function ignoreEnter(event: KeyboardEvent): void {
  if (event.key === "Enter") event.preventDefault();
}

export function RulingForm({ file }: { file: BookingFile }): ReactNode {
  const rule = useAction(bookingFileEndpoints.rule, {
    done: "Ruling made. Both parties have been told.",
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { refundMinor: "", awardMinor: "", reason: "" },
  });
  const amounts = amountsSchema.safeParse(useWatch({ control: form.control })).data;
  const allowed = amounts && Object.keys(rulingProblems(file, amounts)).length === 0;
  const upTo = (minor: number): string => `Up to ${formatMoney(minor, file.currency)}`;

  return (
    <Card title="Your ruling">
      <Form form={form} onSubmit={(body) => rule.mutateAsync({ params: { id: file.id }, body })}>
        {!file.handedOver && (
          <Notice tone="warning">The borrower has paid, but no handover was recorded.</Notice>
        )}
        {file.canConfirmReturn && (
          <Notice tone="warning">Nobody has confirmed that the outfit is back.</Notice>
        )}
        <div className="grid grid-cols-2 gap-3" onKeyDown={ignoreEnter}>
          <Field
            name="refundMinor"
            label="Rental refund"
            inputMode="decimal"
            placeholder="0.00"
            hint={upTo(file.rentalMinor)}
          />
          <Field
            name="awardMinor"
            label="Deposit award"
            inputMode="decimal"
            placeholder="0.00"
            hint={upTo(file.depositMinor)}
          />
        </div>
        {file.cardProblem === "deposit_not_held" && (
          <Notice tone="warning">
            The card no longer holds the deposit, so an award may be refused.
          </Notice>
        )}
        <WhoGetsWhat file={file} outcome={allowed ? amounts : undefined} />
        <Field
          name="reason"
          label="Reason"
          rows={3}
          hint="Both parties read this. A ruling is final."
        />
        <Submit>{file.handedOver ? "Rule and complete booking" : "Rule and cancel booking"}</Submit>
      </Form>
    </Card>
  );
}
