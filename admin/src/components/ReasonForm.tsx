import { zodResolver } from "@hookform/resolvers/zod";
import { reasonSchema } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Field } from "./ui/Field";
import { Form, Submit } from "./ui/Form";

interface Props {
  label?: string;
  /** Who will read the reason. */
  hint?: string;
  confirm: string;
  look?: "primary" | "danger";
  onSubmit(body: { reason: string }): Promise<unknown>;
}

export function ReasonForm({
  label = "Reason",
  hint = "This goes in the audit log.",
  confirm,
  look = "primary",
  onSubmit,
}: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: "" } });
  return (
    <Form form={form} onSubmit={onSubmit}>
      <Field name="reason" label={label} hint={hint} rows={3} />
      <Submit look={look}>{confirm}</Submit>
    </Form>
  );
}
