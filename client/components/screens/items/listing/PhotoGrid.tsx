import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { IconButton } from "@/components/bases/IconButton";
import { useServices } from "@/services/services";
import { askToConfirm } from "@/stores/confirmation";
import { PhotoTile } from "./PhotoTile";
import type { StepProps } from "./stepProps";

/** The draft's photos, with tools that move or remove the selected one. */
export function PhotoGrid({ draft: { photos }, change, uploads }: StepProps): ReactNode {
  const { draftPhotos } = useServices();
  const [tapped, setTapped] = useState(0);
  const last = photos.length - 1;
  const selected = Math.min(tapped, last);
  const photo = photos[selected];
  if (!photo) return null;
  const others = photos.filter((other) => other !== photo);

  const moveTo = (position: number): void => {
    change({ photos: [...others.slice(0, position), photo, ...others.slice(position)] });
    setTapped(position);
  };

  const remove = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: "Remove this photo?",
      message: "You can add another in its place.",
      action: "Remove",
      dismiss: "Keep it",
      destructive: true,
    });
    if (!confirmed) return;
    change({ photos: others });
    if (photo.onPhone) draftPhotos.discard(photo.source);
  };

  return (
    <View className="gap-2">
      <View className="-mx-1 flex-row flex-wrap">
        {photos.map((shown, position) => (
          <PhotoTile
            key={shown.source}
            photo={shown}
            position={position}
            selected={position === selected}
            uploads={uploads}
            onPress={() => setTapped(position)}
          />
        ))}
      </View>
      <Card className="flex-row items-center gap-0 px-1 py-0">
        <IconButton
          icon="arrow-back"
          label="Move earlier"
          disabled={selected === 0}
          onPress={() => moveTo(selected - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label="Move later"
          disabled={selected === last}
          onPress={() => moveTo(selected + 1)}
        />
        <Button
          label="Make cover"
          variant="link"
          className="flex-1"
          disabled={selected === 0}
          onPress={() => moveTo(0)}
        />
        <IconButton icon="trash-outline" colour="danger" label="Remove photo" onPress={remove} />
      </Card>
    </View>
  );
}
