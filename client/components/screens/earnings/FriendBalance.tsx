import type { FriendStatement } from "@outlend/shared/contracts/earnings";
import type { ReactNode } from "react";
import { AmountLine } from "@/components/bases/AmountLine";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatAmount } from "@/format/money";
import { useOnline } from "@/hooks/app/useOnline";
import { useSettleFriend } from "@/hooks/earnings/useSettleFriend";
import { askToConfirm } from "@/stores/confirmation";

interface Props {
  friend: FriendStatement;
  currency: string;
}

export function FriendBalance({ friend, currency }: Props): ReactNode {
  const { label, payoutSharePct, pendingMinor, settledMinor, owedMinor } = friend;
  const settle = useSettleFriend();
  const online = useOnline();
  const owed = formatAmount(owedMinor, currency);

  async function askToSettle(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Have you paid ${label} ${owed}?`,
      message: "This only updates the statement, and can't be undone. It doesn't send any money.",
      action: "Yes, I've paid",
      dismiss: "Not yet",
    });
    if (confirmed) settle.mutate(friend);
  }

  return (
    <Card className="gap-2">
      <Text variant="heading">{label}</Text>
      <Text variant="detail">{`Their ${payoutSharePct}% is paid to you, and you pass it on.`}</Text>
      <AmountLine
        label="From finished rentals"
        amount={formatAmount(settledMinor + owedMinor, currency)}
      />
      <AmountLine label="Already settled" amount={formatAmount(settledMinor, currency)} />
      <AmountLine total label="You owe" amount={owed} />
      {pendingMinor > 0 && (
        <Text variant="caption">{`Another ${formatAmount(pendingMinor, currency)} is still pending.`}</Text>
      )}
      {owedMinor > 0 && (
        <Button
          label="Mark as settled"
          busy={settle.isPending}
          disabled={!online}
          onPress={askToSettle}
        />
      )}
    </Card>
  );
}
