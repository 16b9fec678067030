import { X } from "lucide-react";
import { useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { Button, type ButtonProps } from "./Button";

export interface DialogButtonProps extends Omit<ButtonProps, "children"> {
  label: string;
  title: string;
  /** What will happen. */
  about?: string;
  children(close: () => void): ReactNode;
}

const showAsModal = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

/** A button that opens a dialog. */
export function DialogButton({
  label,
  title,
  about,
  children,
  ...button
}: DialogButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button {...button} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open &&
        createPortal(
          <dialog
            ref={showAsModal}
            aria-label={title}
            onClose={close}
            className="w-[32rem] rounded-card bg-surface p-6 text-ink shadow-xl backdrop:bg-night-page/60"
          >
            <h2 className="typed pr-8 text-lg font-semibold">{title}</h2>
            {about && <p className="mt-1 text-sm text-muted">{about}</p>}
            <div className="mt-4 space-y-4">{children(close)}</div>
            <form method="dialog" className="absolute right-4 top-5">
              <button aria-label="Close" className="rounded-control p-2 text-muted hover:bg-page">
                <X size={20} />
              </button>
            </form>
          </dialog>,
          document.body,
        )}
    </>
  );
}
