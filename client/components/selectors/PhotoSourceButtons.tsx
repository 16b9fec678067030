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
  onPickingChange?(picking: boolean): void;
}

export function PhotoSourceButtons({ limit, reason, onPicked, onPickingChange }: Props): ReactNode {
  const { takePhoto, choosePhotos } = usePhotoPicker();

  async function pick(source: "camera" | "library"): Promise<void> {
    onPickingChange?.(true);
    const picked = source === "camera" ? [await takePhoto({ reason })] : await choosePhotos(limit);
    onPickingChange?.(false);
    const photos = picked.filter((photo) => photo !== null);
    if (photos.length > 0) onPicked(photos);
  }

  const look = { variant: "secondary", className: "grow", disabled: limit < 1 } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...look} icon="camera-outline" label="Take photo" onPress={() => pick("camera")} />
      <Button
        {...look}
        icon="images-outline"
        label="Choose photos"
        onPress={() => pick("library")}
      />
    </View>
  );
}
