import type { ReactNode } from "react";
import { Notice } from "@/components/bases/Notice";
import { useAccount } from "@/hooks/auth/useAccount";

export function SuspendedNotice(): ReactNode {
  if (!useAccount().suspended) return null;
  return (
    <Notice
      tone="danger"
      title="Your account is suspended"
      message="You can still view your bookings, but you can't browse, list or message. To appeal, or to delete your account, choose Contact us in Profile."
    />
  );
}
