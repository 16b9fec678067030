import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { DraftPicture, type ShownPhoto } from "@/components/screens/items/listing/DraftPicture";

interface Props {
  cover: ShownPhoto | undefined;
  title: string;
  onPress(): void;
  /** The button on the right. */
  action: ReactNode;
  children: ReactNode;
}

export function titleOf({ title }: { title: string }): string {
  return title.trim() || "Untitled item";
}

/** The frame of an item or a draft in My store. */
export function WardrobeRow({ cover, title, onPress, action, children }: Props): ReactNode {
  return (
    <Card className="flex-row items-center gap-0 p-0 pr-1">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 p-2.5 pr-0 active:opacity-60"
      >
        <DraftPicture photo={cover} className="h-[88px] w-[66px] rounded-control" />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-semibold">
            {title}
          </Text>
          {children}
        </View>
      </Pressable>
      {action}
    </Card>
  );
}
