import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { DialogButton, type DialogButtonProps } from "./DialogButton";
import { Form, Submit } from "./Form";

interface Props extends Omit<DialogButtonProps, "children"> {
  confirm: string;
  onConfirm(): Promise<unknown>;
}

/** A button that asks before doing what can't be undone. */
export function ConfirmButton({ confirm, onConfirm, ...dialog }: Props): ReactNode {
  const form = useForm();
  return (
    <DialogButton {...dialog}>
      {(close) => (
        <Form form={form} onSubmit={() => onConfirm().then(close)}>
          <Submit look="danger">{confirm}</Submit>
        </Form>
      )}
    </DialogButton>
  );
}
