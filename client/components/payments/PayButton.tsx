import type { ReactNode } from "react";
import type { ApiError } from "@/api/ApiError";
import { Button } from "@/components/bases/Button";
import { Notice } from "@/components/bases/Notice";
import { useOnline } from "@/hooks/app/useOnline";

interface Props {
  label: string;
  onPress(): void;
  payment: { isPending: boolean; error: ApiError | null };
  /** Why it can't be sent. */
  obstacle?: string | null;
}

/** After one of these, nobody knows yet whether the card was held. */
const UNANSWERED: ApiError["code"][] = ["offline", "timeout", "unavailable", "internal"];

function explain({ code, message, fields }: ApiError): string {
  if (UNANSWERED.includes(code)) return `${message} You won't be charged twice.`;
  return Object.values(fields)[0] ?? message;
}

export function PayButton({ label, onPress, payment, obstacle }: Props): ReactNode {
  const online = useOnline();
  const problem = obstacle ?? (payment.error && explain(payment.error));
  return (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Button
        label={payment.isPending ? "Processing" : label}
        busy={payment.isPending}
        disabled={!online || Boolean(obstacle)}
        onPress={onPress}
      />
    </>
  );
}
