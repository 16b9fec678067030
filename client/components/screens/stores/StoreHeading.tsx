import type { PublicStore } from "@outlend/shared/contracts/stores";
import type { PublicUser } from "@outlend/shared/contracts/users";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CampusName } from "@/components/badges/CampusName";
import { Rating } from "@/components/badges/Rating";
import { Avatar } from "@/components/bases/Avatar";
import { Text } from "@/components/bases/Text";

interface Props {
  store: Pick<PublicStore, "name" | "campus">;
  lister: Pick<PublicUser, "ratingAvg" | "ratingCount">;
  trailing?: ReactNode;
}

export function StoreHeading({ store: { name, campus }, lister, trailing }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} size={60} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{name}</Text>
        <CampusName name={campus.shortName} kind={campus.kind} />
        <Rating user={lister} />
      </View>
      {trailing}
    </View>
  );
}
