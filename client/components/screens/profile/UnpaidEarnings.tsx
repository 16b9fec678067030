import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconCircle } from "@/components/bases/IconCircle";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { formatAmount } from "@/format/money";
import { useAccount } from "@/hooks/auth/useAccount";
import { useEarnings } from "@/hooks/earnings/useEarnings";

/** Tells someone who is about to leave how they will get what they are still owed. */
export function UnpaidEarnings(): ReactNode {
  const { email } = useAccount();
  const earnings = useEarnings().data;
  if (!earnings?.pendingMinor) return null;

  const { pendingMinor, currency, payoutAccount } = earnings;
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon="wallet-outline" />}
        title={`${formatAmount(pendingMinor, currency)} is still yours`}
        detail={
          payoutAccount
            ? `We'll pay it to the account ending ${payoutAccount.last4}.`
            : `Add a payout account now, or we'll send ${email} a code to claim it with.`
        }
        onPress={() => router.push("/payout-account")}
      />
    </RowGroup>
  );
}
