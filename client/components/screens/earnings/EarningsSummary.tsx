import type { Earnings } from "@outlend/shared/contracts/earnings";
import { HOURS_TO_SPEAK_UP } from "@outlend/shared/rules/bookingDeadlines";
import { COMMISSION_PCT } from "@outlend/shared/rules/money";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/bases/Avatar";
import { Card } from "@/components/bases/Card";
import { Notice } from "@/components/bases/Notice";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { Text } from "@/components/bases/Text";
import { formatAmount } from "@/format/money";

function Total({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${amount}`} className="flex-1 gap-0">
      <Text variant="detail">{label}</Text>
      <Text numberOfLines={1} adjustsFontSizeToFit className="font-bold text-2xl text-brand">
        {amount}
      </Text>
    </Card>
  );
}

export function EarningsSummary({ earnings }: { earnings: Earnings }): ReactNode {
  const { pendingMinor, readyMinor, paidMinor, commissionMinor, payoutAccount, friends } = earnings;
  const amount = (minor: number): string => formatAmount(minor, earnings.currency);
  return (
    <>
      <View className="gap-2">
        <View className="flex-row gap-3">
          <Total label="Pending" amount={amount(pendingMinor)} />
          <Total label="Paid" amount={amount(paidMinor)} />
        </View>
        <Text variant="caption">
          {`Both are after Outlend's ${COMMISSION_PCT}% commission (${amount(commissionMinor)} so far). You're paid ${HOURS_TO_SPEAK_UP} hours after each return.`}
        </Text>
      </View>
      {!payoutAccount && readyMinor > 0 && (
        <Notice
          tone="warning"
          message={`${amount(readyMinor)} is ready. Add a payout account to get it.`}
        />
      )}
      <RowGroup>
        <Row
          icon="business-outline"
          title="Payout account"
          detail={payoutAccount ? `Ending ${payoutAccount.last4}` : "Not set up"}
          onPress={() => router.push("/payout-account")}
        />
      </RowGroup>
      {friends.length > 0 && (
        <RowGroup title="Friends' statements">
          {friends.map(({ friendOwnerId, label, payoutSharePct, owedMinor }) => (
            <Row
              key={friendOwnerId}
              leading={<Avatar name={label} size={36} />}
              title={label}
              value={`${payoutSharePct}%`}
              detail={owedMinor > 0 ? `You owe ${amount(owedMinor)}` : "Nothing owed"}
              onPress={() => router.push(`/friend-statement/${friendOwnerId}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
