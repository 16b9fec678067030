import { peopleEndpoints, type Person } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";
import { ReasonForm } from "@/components/ReasonForm";
import { DialogButton } from "@/components/ui/DialogButton";
import { useAction } from "@/hooks/useAction";

const ACTIONS = {
  suspend: {
    verb: "Suspend",
    about:
      "This takes effect at once. Their items are hidden, bookings not yet handed over are cancelled with a full refund, and any outfit still out joins the disputes queue.",
    hint: "The student is sent this, so don't say who reported them.",
    done: "Account suspended.",
  },
  restore: {
    verb: "Restore",
    about: "Their items show again, and they are told. Cancelled bookings stay cancelled.",
    hint: undefined,
    done: "Account restored.",
  },
  delete: {
    verb: "Delete",
    about:
      "This can't be undone, so do it only when the owner has asked. Their details, listings and ID photos are erased. Messages, bookings, reviews and the evidence in reports are kept.",
    hint: "This stays in the audit log for good, so leave their name and email out.",
    done: "Account deleted.",
  },
};

export function AccountButton({
  action,
  person,
}: {
  action: keyof typeof ACTIONS;
  person: Person;
}): ReactNode {
  const { verb, about, hint, done } = ACTIONS[action];
  const { mutateAsync } = useAction(peopleEndpoints[action], { done });
  const harmless = action === "restore";
  return (
    <DialogButton
      label={`${verb} account`}
      title={`${verb} ${person.displayName}'s account?`}
      about={about}
      look={harmless ? "outline" : "caution"}
    >
      {(close) => (
        <ReasonForm
          hint={hint}
          confirm={verb}
          look={harmless ? "primary" : "danger"}
          onSubmit={(body) => mutateAsync({ params: { id: person.id }, body }).then(close)}
        />
      )}
    </DialogButton>
  );
}

export function SuspensionButton({ person }: { person: Person }): ReactNode {
  const action = person.suspended ? "restore" : "suspend";
  // The key closes an open dialog, which must never turn from one action into its opposite.
  return !person.deleted && <AccountButton key={action} action={action} person={person} />;
}
