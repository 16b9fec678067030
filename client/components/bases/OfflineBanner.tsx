import type { ReactNode } from "react";
import { useOnline } from "@/hooks/app/useOnline";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactNode {
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message="You're offline. This may be out of date."
      className="rounded-none px-4 py-2"
    />
  );
}
