import type { ComponentProps, ReactNode } from "react";
import type { ApiError } from "@/api/ApiError";
import { useOnline } from "@/hooks/app/useOnline";
import { Button } from "./Button";
import { Notice } from "./Notice";

interface Props extends ComponentProps<typeof Button> {
  mutation: { isPending: boolean; error: ApiError | null };
}

/** Sends a form. A failure that belongs to none of its fields shows above the button. */
export function SubmitButton({
  mutation: { isPending, error },
  disabled,
  ...props
}: Props): ReactNode {
  const online = useOnline();
  return (
    <>
      {error && Object.keys(error.fields).length === 0 && (
        <Notice tone="danger" message={error.message} />
      )}
      <Button busy={isPending} disabled={disabled || !online} {...props} />
    </>
  );
}
