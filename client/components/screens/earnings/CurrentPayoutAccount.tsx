import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { NotLoaded } from "@/components/bases/NotLoaded";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { SkeletonRows } from "@/components/bases/Skeleton";
import { useEarnings } from "@/hooks/earnings/useEarnings";

export function CurrentPayoutAccount(): ReactNode {
  const earnings = useEarnings();
  if (!earnings.data) return <NotLoaded query={earnings} skeleton={<SkeletonRows count={1} />} />;

  const account = earnings.data.payoutAccount;
  return (
    <RowGroup>
      {account ? (
        <Row
          leading={<IconCircle icon="checkmark" tone="safety" />}
          title={`Account ending ${account.last4}`}
          detail="Your earnings go here. To change it, enter another below."
        />
      ) : (
        <Row
          leading={<IconCircle icon="business-outline" />}
          title="Where should we pay you?"
          detail="Your earnings wait until you add a bank account."
        />
      )}
    </RowGroup>
  );
}
