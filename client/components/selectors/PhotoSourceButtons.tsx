import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";

type Source = "camera" | "library";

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
  // Shrinking the photos goes on for a few seconds after the picker has closed.
  const [busy, setBusy] = useState<Source | null>(null);

  async function pick(source: Source): Promise<void> {
    setBusy(source);
    onPickingChange?.(true);
    const picked = source === "camera" ? [await takePhoto({ reason })] : await choosePhotos(limit);
    onPickingChange?.(false);
    setBusy(null);
    const photos = picked.filter((photo) => photo !== null);
    if (photos.length > 0) onPicked(photos);
  }

  const look = {
    variant: "secondary",
    className: "grow",
    disabled: limit < 1 || busy !== null,
  } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...look}
        icon="camera-outline"
        label="Take photo"
        busy={busy === "camera"}
        onPress={() => pick("camera")}
      />
      <Button
        {...look}
        icon="images-outline"
        label="Choose photos"
        busy={busy === "library"}
        onPress={() => pick("library")}
      />
    </View>
  );
}
