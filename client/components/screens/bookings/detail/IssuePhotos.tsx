import { MAX_ISSUE_PHOTOS } from "@outlend/shared/contracts/bookings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/bases/IconButton";
import { Picture } from "@/components/bases/Picture";
import { Text } from "@/components/bases/Text";
import { PhotoSourceButtons } from "@/components/selectors/PhotoSourceButtons";

interface Props {
  photos: string[];
  onChange(photos: string[]): void;
}

export function IssuePhotos({ photos, onChange }: Props): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label">{`Photos (up to ${MAX_ISSUE_PHOTOS})`}</Text>
      {photos.length > 0 && (
        <View className="flex-row gap-2">
          {photos.map((photo, index) => (
            <View key={photo} className="w-[22%] items-center">
              <Picture url={photo} className="aspect-[3/4] w-full rounded-control" />
              <IconButton
                icon="trash-outline"
                label={`Remove photo ${index + 1}`}
                colour="muted"
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          ))}
        </View>
      )}
      <PhotoSourceButtons
        limit={MAX_ISSUE_PHOTOS - photos.length}
        reason="A photo shows the moderator what went wrong."
        onPicked={(picked) => onChange([...photos, ...picked].slice(0, MAX_ISSUE_PHOTOS))}
      />
    </View>
  );
}
