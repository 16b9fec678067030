import { IDENTITY_PHOTOS, type IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { FormIntro } from "@/components/bases/FormIntro";
import { Notice } from "@/components/bases/Notice";
import { Text } from "@/components/bases/Text";
import { SafetyReminder } from "@/components/safety/SafetyReminder";
import { useOnline } from "@/hooks/app/useOnline";
import {
  useSubmitVerification,
  type IdentityPhotos,
} from "@/hooks/verification/useSubmitVerification";
import { TakenPhoto } from "./TakenPhoto";
import { VerifyPage } from "./VerifyPage";

interface Props {
  photos: IdentityPhotos;
  onRetake(photo: IdentityPhoto): void;
  onBack(): void;
  onSent(): void;
}

export function CheckPhotos({ photos, onRetake, onBack, onSent }: Props): ReactNode {
  const online = useOnline();
  const { mutate, isPending, error, variables: sent } = useSubmitVerification(onSent);

  const problemWith = (photo: IdentityPhoto): string | undefined =>
    sent?.[photo] === photos[photo] ? error?.fields[photo] : undefined;
  const needsRetake = IDENTITY_PHOTOS.some(problemWith);
  const otherFailure = error && !IDENTITY_PHOTOS.some((photo) => photo in error.fields);

  const footer = (
    <>
      {otherFailure ? <Notice tone="danger" message={error.message} /> : null}
      <Button
        label={isPending ? "Matching your photos…" : "Submit"}
        busy={isPending}
        disabled={!online || needsRetake}
        onPress={() => mutate(photos)}
      />
    </>
  );
  return (
    <VerifyPage step={3} onBack={onBack} footer={footer}>
      <FormIntro
        title="Check your photos"
        message="Your face should be sharp and easy to see in both."
      />
      <View className="flex-row gap-3">
        {IDENTITY_PHOTOS.map((photo) => (
          <TakenPhoto
            key={photo}
            photo={photo}
            uri={photos[photo]}
            problem={problemWith(photo)}
            disabled={isPending}
            onRetake={() => onRetake(photo)}
          />
        ))}
      </View>
      <SafetyReminder moment="verify" />
      <Text variant="caption">
        By submitting, you agree to Outlend comparing these two faces on its own server. We use the
        photos for nothing else.
      </Text>
    </VerifyPage>
  );
}
