import type { ReactNode } from "react";
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { failureOf } from "@/api/call";
import { Button, type ButtonProps } from "./Button";
import { Notice } from "./Notice";

interface Props<Typed extends FieldValues, Parsed> {
  form: UseFormReturn<Typed, unknown, Parsed>;
  onSubmit(values: Parsed): Promise<unknown>;
  children: ReactNode;
}

/** A refusal goes beside the fields that it names, or else above the submit button. */
export function Form<Typed extends FieldValues, Parsed>({
  form,
  onSubmit,
  children,
}: Props<Typed, Parsed>): ReactNode {
  function showFailure(error: unknown): void {
    const { message, fields = {} } = failureOf(error);
    const named = Object.keys(fields).filter((name) => name in form.getValues());
    for (const name of named) form.setError(name as Path<Typed>, { message: fields[name] });
    if (named.length === 0) form.setError("root", { message });
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="space-y-4"
        onSubmit={form.handleSubmit((values) => onSubmit(values).catch(showFailure))}
      >
        {children}
      </form>
    </FormProvider>
  );
}

export function Submit(props: ButtonProps): ReactNode {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
      <Button type="submit" look="primary" className="w-full" busy={isSubmitting} {...props} />
    </>
  );
}
