import type { PublicUser } from "@outlend/shared/contracts/users";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { formatCount } from "@/format/counts";

export function Rating({
  user,
}: {
  user: Pick<PublicUser, "ratingAvg" | "ratingCount">;
}): ReactNode {
  if (user.ratingCount === 0) return <Text variant="caption">No reviews yet</Text>;

  const stars = user.ratingAvg.toFixed(1);
  return (
    <View
      accessible
      aria-label={`Rated ${stars} out of 5, from ${formatCount(user.ratingCount, "review")}`}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={13} colour="unread" />
      <Text variant="caption">{`${stars} (${user.ratingCount})`}</Text>
    </View>
  );
}
