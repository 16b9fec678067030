import { bookingFileEndpoints } from "@outlend/shared/contracts/moderation/bookings";
import type { ReactNode } from "react";
import { ReasonForm } from "@/components/ReasonForm";
import { DialogButton } from "@/components/ui/DialogButton";
import { useAction } from "@/hooks/useAction";

export function ConfirmReturnButton({ id }: { id: string }): ReactNode {
  const confirm = useAction(bookingFileEndpoints.confirmReturn, { done: "Return confirmed." });
  return (
    <DialogButton
      label="Confirm return"
      title="Is the outfit back with its lister?"
      about="This confirms the return on the lister's behalf. A dispute still needs a ruling afterwards."
    >
      {(close) => (
        <ReasonForm
          confirm="Yes, it's back"
          onSubmit={(body) => confirm.mutateAsync({ params: { id }, body }).then(close)}
        />
      )}
    </DialogButton>
  );
}
