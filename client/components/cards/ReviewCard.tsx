import type { Review } from "@outlend/shared/contracts/reviews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/bases/Avatar";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { formatAgo } from "@/format/dates";

export function ReviewCard({ review, onReport }: { review: Review; onReport?(): void }): ReactNode {
  const { author, itemTitle, stars, text, createdAt } = review;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={author.name} size={40} />
        <View className="flex-1">
          <Text className="font-semibold">{author.name}</Text>
          <View accessible aria-label={`${stars} out of 5 stars`} className="flex-row gap-0.5">
            {[1, 2, 3, 4, 5].map((star) => (
              <Icon
                key={star}
                name={star <= stars ? "star" : "star-outline"}
                size={14}
                colour="unread"
              />
            ))}
          </View>
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            colour="muted"
            label={`Report the review by ${author.name}`}
            className="-mr-2"
            onPress={onReport}
          />
        )}
      </View>
      {text ? <Text>{text}</Text> : null}
      <Text variant="caption">
        {`${itemTitle ? `Borrowed ${itemTitle}` : "Lent an outfit"} · ${formatAgo(createdAt)}`}
      </Text>
    </Card>
  );
}
