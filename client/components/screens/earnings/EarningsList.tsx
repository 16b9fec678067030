import type { Earnings } from "@outlend/shared/contracts/earnings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { NotLoadedScreen } from "@/components/bases/NotLoadedScreen";
import { PagedList } from "@/components/bases/PagedList";
import { Screen } from "@/components/bases/Screen";
import { Text } from "@/components/bases/Text";
import { usePullToRefresh } from "@/components/bases/usePullToRefresh";
import { BackHeader } from "@/components/header/BackHeader";
import { useEarnings } from "@/hooks/earnings/useEarnings";
import { useEarningsByBooking } from "@/hooks/earnings/useEarningsByBooking";
import { EarningRow } from "./EarningRow";

interface Props {
  title: string;
  /** Keeps the list to one friend's outfits. */
  friendOwnerId?: string;
  summary(earnings: Earnings): ReactNode;
}

/** Totals, and under them each rental that they come from. */
export function EarningsList({ title, friendOwnerId, summary }: Props): ReactNode {
  const totals = useEarnings();
  const rentals = useEarningsByBooking(friendOwnerId);
  const refreshControl = usePullToRefresh(() => Promise.all([totals.refetch(), rentals.refetch()]));

  if (!totals.data) return <NotLoadedScreen title={title} query={totals} />;
  return (
    <Screen header={<BackHeader title={title} />}>
      <PagedList
        query={rentals}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            {summary(totals.data)}
            <Text variant="subheading">Rentals</Text>
          </View>
        }
        empty={
          <NextStep
            icon="wallet-outline"
            title="Nothing earned yet"
            message="A rental shows here as soon as you accept it."
          >
            <Button
              label="Go to my store"
              variant="secondary"
              onPress={() => router.dismissTo("/my-store")}
            />
          </NextStep>
        }
        renderItem={({ item }) => <EarningRow earning={item} />}
      />
    </Screen>
  );
}
