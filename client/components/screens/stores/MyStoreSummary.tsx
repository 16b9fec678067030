import type { OwnStore } from "@outlend/shared/contracts/stores";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { Chevron } from "@/components/bases/Chevron";
import { useAccount } from "@/hooks/auth/useAccount";
import { StoreHeading } from "./StoreHeading";

export function MyStoreSummary({ store }: { store: OwnStore }): ReactNode {
  const account = useAccount();
  return (
    <Card className="gap-0 p-0">
      <Pressable
        role="button"
        accessibilityHint="Shows your store as borrowers see it"
        onPress={() => router.push(`/store/${store.id}`)}
        className="p-3 active:opacity-60"
      >
        <StoreHeading store={store} lister={account} trailing={<Chevron />} />
      </Pressable>
      <View className="flex-row flex-wrap border-t border-line">
        <Button
          variant="link"
          icon="wallet-outline"
          label="Earnings"
          className="grow"
          onPress={() => router.push("/earnings")}
        />
        <View className="border-l border-line" />
        <Button
          variant="link"
          icon="people-outline"
          label="Friend owners"
          className="grow"
          onPress={() => router.push("/friend-owners")}
        />
      </View>
    </Card>
  );
}
