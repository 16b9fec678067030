import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EarningsList } from "./EarningsList";
import { FriendBalance } from "./FriendBalance";

export function FriendStatementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EarningsList
      title="Statement"
      friendOwnerId={id}
      summary={({ friends, currency }) => {
        const friend = friends.find(({ friendOwnerId }) => friendOwnerId === id);
        return friend && <FriendBalance friend={friend} currency={currency} />;
      }}
    />
  );
}
