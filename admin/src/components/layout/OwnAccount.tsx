import { zodResolver } from "@hookform/resolvers/zod";
import {
  MIN_STAFF_PASSWORD_LENGTH,
  staffEndpoints,
  staffPasswordChangeSchema,
} from "@outlend/shared/contracts/moderation/staff";
import { KeyRound, LogOut } from "lucide-react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { DialogButton } from "@/components/ui/DialogButton";
import { Field } from "@/components/ui/Field";
import { Form, Submit } from "@/components/ui/Form";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/useAction";

const ON_DARK =
  "w-full justify-start gap-2.5 border-0 bg-transparent px-2.5 font-medium text-night-muted hover:bg-transparent hover:text-night-ink";

export function OwnAccount({ email }: { email: string }): ReactNode {
  const signOut = useAction(staffEndpoints.signOut, { done: "You're signed out." });
  return (
    <div className="border-t border-night-line p-2.5">
      <p title={email} className="truncate p-2.5 text-sm font-semibold text-night-ink">
        {email}
      </p>
      <DialogButton
        label="Change password"
        title="Change your password"
        about="This signs you out everywhere else."
        icon={KeyRound}
        className={ON_DARK}
      >
        {(close) => <PasswordForm onDone={close} />}
      </DialogButton>
      <Button
        icon={LogOut}
        className={ON_DARK}
        busy={signOut.isPending}
        onClick={() => signOut.mutate({})}
      >
        Sign out
      </Button>
      {signOut.isError && <Notice tone="danger">You're still signed in. Try again.</Notice>}
    </div>
  );
}

function PasswordForm({ onDone }: { onDone(): void }): ReactNode {
  const change = useAction(staffEndpoints.changePassword, { done: "Password changed." });
  const form = useForm({
    resolver: zodResolver(staffPasswordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  return (
    <Form form={form} onSubmit={(body) => change.mutateAsync({ body }).then(onDone)}>
      <Field
        name="currentPassword"
        label="Current password"
        type="password"
        autoComplete="current-password"
      />
      <Field
        name="newPassword"
        label="New password"
        type="password"
        autoComplete="new-password"
        hint={`At least ${MIN_STAFF_PASSWORD_LENGTH} characters.`}
      />
      <Submit>Save password</Submit>
    </Form>
  );
}
