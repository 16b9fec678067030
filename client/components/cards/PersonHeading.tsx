import type { PublicUser } from "@outlend/shared/contracts/users";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Rating } from "@/components/badges/Rating";
import { Avatar } from "@/components/bases/Avatar";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";

interface Props {
  person: PublicUser;
  /** Their own name, or their store's. */
  name: string;
  /** Beside the rating. */
  detail: string;
  trailing?: ReactNode;
}

export function PersonHeading({ person, name, detail, trailing }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text numberOfLines={1} className="shrink font-semibold">
            {name}
          </Text>
          {person.photoMatched && (
            <View accessible role="img" aria-label="Photo matched">
              <Icon name="checkmark-circle" size={16} colour="safety" />
            </View>
          )}
        </View>
        <View className="flex-row items-center gap-1">
          <Rating user={person} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {`· ${detail}`}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}
