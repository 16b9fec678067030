import { COMMISSION_PCT } from "@outlend/shared/rules/money";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/bases/Chip";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { TextField } from "@/components/bases/TextField";
import { EarningsExample } from "@/components/screens/stores/EarningsExample";
import { FriendSheet } from "@/components/screens/stores/FriendSheet";
import { currencySign } from "@/format/money";
import { useMarket } from "@/hooks/app/useMarket";
import { amountsOf } from "@/hooks/drafts/draftListings";
import { ChipField } from "./ChipField";
import type { StepProps } from "./stepProps";

export function PriceStep({ store, draft, change, problems }: StepProps): ReactNode {
  const { currency } = useMarket();
  const [addingFriend, setAddingFriend] = useState(false);
  const { pricePerDayMinor } = amountsOf(draft);
  const amountField = {
    className: "flex-1",
    inputMode: "decimal",
    returnKeyType: "done",
    placeholder: "0",
    leading: <Text className="text-muted">{currencySign(currency)}</Text>,
  } as const;

  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <TextField
            {...amountField}
            label="Price a day"
            value={draft.typedPrice}
            onChangeText={(typedPrice) => change({ typedPrice })}
            error={problems.pricePerDayMinor}
          />
          <TextField
            {...amountField}
            label="Deposit"
            value={draft.typedDeposit}
            onChangeText={(typedDeposit) => change({ typedDeposit })}
            error={problems.depositMinor}
          />
        </View>
        <Text variant="caption">
          A deposit is optional. It's held on the borrower's card in case of damage or loss.
        </Text>
      </View>
      {pricePerDayMinor > 0 ? (
        <EarningsExample
          pricePerDayMinor={pricePerDayMinor}
          friend={store.friends.find((friend) => friend.id === draft.friendOwnerId)}
        />
      ) : (
        <Notice
          tone="brand"
          icon="pricetag-outline"
          title="Type a price to see what you'd earn"
          message={`Listing is free. Outlend keeps ${COMMISSION_PCT}% of each rental.`}
        />
      )}
      <ChipField
        label="Whose is it?"
        hint="Borrowers never see this."
        error={problems.friendOwnerId}
      >
        <Chip
          label="Mine"
          selected={draft.friendOwnerId === null}
          onPress={() => change({ friendOwnerId: null })}
        />
        {store.friends.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            selected={draft.friendOwnerId === id}
            onPress={() => change({ friendOwnerId: id })}
          />
        ))}
        <Chip icon="add" label="A friend's" onPress={() => setAddingFriend(true)} />
      </ChipField>
      <FriendSheet
        open={addingFriend}
        onClose={() => setAddingFriend(false)}
        onSaved={(friend) => change({ friendOwnerId: friend.id })}
      />
    </>
  );
}
