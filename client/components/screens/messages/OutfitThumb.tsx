import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Picture } from "@/components/bases/Picture";

const SHAPE = "h-14 w-[42px] rounded-control";

export function OutfitThumb({ url }: { url: string | null }): ReactNode {
  if (url) return <Picture url={url} className={SHAPE} />;
  return (
    <View className={`${SHAPE} items-center justify-center bg-page`}>
      <Icon name="shirt-outline" colour="muted" />
    </View>
  );
}
