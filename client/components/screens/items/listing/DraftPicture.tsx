import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon } from "@/components/bases/Icon";
import { Picture } from "@/components/bases/Picture";
import { useServices } from "@/services/services";
import type { DraftPhoto } from "@/stores/listingDrafts";

export type ShownPhoto = Pick<DraftPhoto, "source" | "onPhone">;

interface Props {
  photo: ShownPhoto | undefined;
  className: string;
}

export function DraftPicture({ photo, className }: Props): ReactNode {
  const { draftPhotos } = useServices();
  if (!photo) {
    return (
      <View className={twMerge("items-center justify-center bg-page", className)}>
        <Icon name="shirt-outline" size={24} colour="muted" />
      </View>
    );
  }
  const url = photo.onPhone ? draftPhotos.addressOf(photo.source) : photo.source;
  return <Picture url={url} className={className} />;
}
