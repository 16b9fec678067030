import { useId, type InputHTMLAttributes, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { CONTROL } from "./controlLook";

interface Props extends Pick<
  InputHTMLAttributes<HTMLElement>,
  "type" | "autoComplete" | "inputMode" | "placeholder"
> {
  name: string;
  label: string;
  hint?: ReactNode;
  /** Makes it a box of this many lines. */
  rows?: number;
}

export function Field({ name, label, hint, ...input }: Props): ReactNode {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const Control = input.rows ? "textarea" : "input";
  const note = fieldState.error?.message ?? hint;
  return (
    <div className="space-y-1.5 text-sm">
      <label htmlFor={id} className="font-semibold">
        {label}
      </label>
      <Control
        id={id}
        autoComplete="off"
        aria-invalid={fieldState.invalid}
        aria-describedby={`${id}-note`}
        className={`${CONTROL} block w-full`}
        {...input}
        {...field}
      />
      {note && (
        <p id={`${id}-note`} className={fieldState.invalid ? "text-danger" : "text-muted"}>
          {note}
        </p>
      )}
    </div>
  );
}
