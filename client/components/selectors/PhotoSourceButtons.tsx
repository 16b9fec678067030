import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";

interface Props {
  /** How many more photos there is room for. */
  limit: number;
  /** Why the app wants the camera. */
  reason: string;
  onPicked(photos: string[]): void;
}

export function PhotoSourceButtons({ limit, reason, onPicked }: Props): ReactNode {
  const { takePhoto, choosePhotos } = usePhotoPicker();

  async function take(): Promise<void> {
    const photo = await takePhoto({ reason });
    if (photo) onPicked([photo]);
  }

  async function choose(): Promise<void> {
    const photos = await choosePhotos(limit);
    if (photos.length > 0) onPicked(photos);
  }

  const look = { variant: "secondary", className: "grow", disabled: limit < 1 } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...look} icon="camera-outline" label="Take photo" onPress={take} />
      <Button {...look} icon="images-outline" label="Choose photos" onPress={choose} />
    </View>
  );
}
