import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Notice } from "@/components/bases/Notice";

export function OutOfDateNotice({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message="That didn't load, so these may be out of date."
      trailing={<Button label="Try again" variant="link" onPress={onRetry} />}
      className="mb-2 py-1"
    />
  );
}
