import type { Account } from "@outlend/shared/contracts/users";
import { publicName } from "@outlend/shared/rules/people";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Rating } from "@/components/badges/Rating";
import { Avatar } from "@/components/bases/Avatar";
import { Badge } from "@/components/bases/Badge";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";

export function ProfileCard({ account }: { account: Account }): ReactNode {
  const shownName = publicName(account.displayName);
  return (
    <Card className="p-4">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={shownName} size={68} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{account.displayName}</Text>
          <Text variant="detail">{account.campus?.shortName ?? "No campus yet"}</Text>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            {account.verification === "verified" && (
              <Badge tone="safety" icon="checkmark-circle" label="Photo matched" />
            )}
            <Rating user={account} />
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-2 border-t border-line pt-3">
        <Icon name="eye-outline" size={16} colour="muted" />
        <Text variant="caption" className="flex-1">
          Others see “{shownName}”, never your age or email.
        </Text>
      </View>
    </Card>
  );
}
