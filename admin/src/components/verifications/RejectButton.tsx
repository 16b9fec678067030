import {
  verificationCaseEndpoints,
  type VerificationCase,
} from "@outlend/shared/contracts/moderation/verifications";
import type { ReactNode } from "react";
import { failureOf } from "@/api/call";
import { ReasonForm } from "@/components/ReasonForm";
import { Button } from "@/components/ui/Button";
import { DialogButton } from "@/components/ui/DialogButton";
import { Notice } from "@/components/ui/Notice";
import { useAction } from "@/hooks/useAction";

const USUAL_REASONS = [
  "We couldn't read your ID. Retake it flat, in good light.",
  "We couldn't see your face clearly. Retake your selfie.",
  "Your selfie doesn't look like the photo on your ID.",
  "Your name or date of birth doesn't match your ID.",
  "That isn't a photo ID. Try a student card or a licence.",
];

export function RejectButton({
  current,
  disabled,
}: {
  current: VerificationCase;
  disabled: boolean;
}): ReactNode {
  const name = current.person.displayName;
  const params = { id: current.id };
  const reject = useAction(verificationCaseEndpoints.reject, { done: `Rejected ${name}.` });
  return (
    <DialogButton
      label="Reject"
      title={`Reject ${name}'s photos?`}
      about="Choosing a reason sends it to the student straight away."
      look="caution"
      shortcut="R"
      disabled={disabled}
    >
      {(close) => (
        <>
          {/* The group takes the focus, so that a stray Enter sends nothing. */}
          <div
            role="group"
            aria-label="Usual reasons"
            tabIndex={0}
            className="space-y-2 outline-none"
          >
            {USUAL_REASONS.map((reason, index) => (
              <Button
                key={reason}
                shortcut={String(index + 1)}
                disabled={reject.isPending}
                className="w-full justify-between text-left font-medium"
                onClick={() => reject.mutate({ params, body: { reason } }, { onSuccess: close })}
              >
                {reason}
              </Button>
            ))}
          </div>
          {reject.error && USUAL_REASONS.includes(reject.variables.body.reason) && (
            <Notice tone="danger">{failureOf(reject.error).message}</Notice>
          )}
          <ReasonForm
            label="Or write your own"
            hint="The student reads this."
            confirm="Reject with this reason"
            look="danger"
            onSubmit={(body) => reject.mutateAsync({ params, body }).then(close)}
          />
        </>
      )}
    </DialogButton>
  );
}
