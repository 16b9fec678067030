import { MAX_LISTING_PHOTOS } from "@outlend/shared/rules/listings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { FieldError } from "@/components/bases/FieldError";
import { Icon, type IconName } from "@/components/bases/Icon";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { PhotoSourceButtons } from "@/components/selectors/PhotoSourceButtons";
import { addDraftPhotos } from "@/hooks/drafts/addDraftPhotos";
import { useServices } from "@/services/services";
import { useListingDraftsStore } from "@/stores/listingDrafts";
import { PhotoGrid } from "./PhotoGrid";
import type { StepProps } from "./stepProps";

const SHOT_IDEAS: { icon: IconName; label: string }[] = [
  { icon: "shirt-outline", label: "Front and back" },
  { icon: "pricetag-outline", label: "The size label" },
  { icon: "search-outline", label: "Any marks or wear" },
];

function ShotIdeas(): ReactNode {
  return (
    <View className="flex-row gap-2 rounded-card bg-brand-tint px-2 py-6">
      {SHOT_IDEAS.map(({ icon, label }) => (
        <View key={label} className="flex-1 items-center gap-2">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-surface">
            <Icon name={icon} size={30} colour="brand" />
          </View>
          <Text variant="label" className="max-w-20 text-center text-brand">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PhotosStep(props: StepProps): ReactNode {
  const { draft, problems, uploads } = props;
  const { draftPhotos } = useServices();
  const count = draft.photos.length;

  return (
    <>
      <Text className="-mt-3 text-muted">
        {count === 0
          ? `Add up to ${MAX_LISTING_PHOTOS} photos of the real thing. Daylight shows its colour best.`
          : `${count} of ${MAX_LISTING_PHOTOS} photos. Tap one to move or remove it.`}
      </Text>
      {count === 0 ? <ShotIdeas /> : <PhotoGrid {...props} />}
      {uploads.error && (
        <Notice
          tone="danger"
          title="A photo didn't upload"
          message={uploads.error.message}
          trailing={<Button label="Retry" variant="destructiveLink" onPress={uploads.retry} />}
        />
      )}
      <PhotoSourceButtons
        limit={MAX_LISTING_PHOTOS - count}
        reason="Outlend uses the camera to photograph the outfit that you're listing."
        onPicked={(picked) => addDraftPhotos(draftPhotos, draft, picked)}
        onPickingChange={(picking) =>
          useListingDraftsStore.setState({ pickingFor: picking ? draft : null })
        }
      />
      <FieldError message={problems.photoIds} />
      <SafetyReminder moment="photographing" role="lister" />
    </>
  );
}
