import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { useBackButton } from "@/hooks/app/useBackButton";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import type { IdentityPhotos } from "@/hooks/verification/useSubmitVerification";
import { CheckPhotos } from "./CheckPhotos";
import { GUIDES } from "./guides";
import { PhotoGuide } from "./PhotoGuide";
import { SkipButton } from "./VerifyPage";

/** The selfie comes only from the camera. The ID may be a digital card, saved on the phone. */
export function PhotoSteps({ onSent }: { onSent(): void }): ReactNode {
  const { takePhoto, choosePhotos } = usePhotoPicker();
  const [{ selfie, idPhoto }, setPhotos] = useState<Partial<IdentityPhotos>>({});

  function keep(photo: IdentityPhoto, uri: string | null | undefined): void {
    if (uri) setPhotos((photos) => ({ ...photos, [photo]: uri }));
  }
  async function take(photo: IdentityPhoto): Promise<void> {
    keep(photo, await takePhoto(GUIDES[photo].shot));
  }
  async function chooseId(): Promise<void> {
    keep("idPhoto", (await choosePhotos(1))[0]);
  }
  function stepBack(): void {
    setPhotos(idPhoto ? { selfie } : {});
  }
  useBackButton(useIsFocused() && selfie ? stepBack : undefined);

  if (!selfie) return <PhotoGuide photo="selfie" onTake={take} otherAction={<SkipButton />} />;
  if (!idPhoto) {
    const choose = <Button label="Choose a saved photo" variant="link" onPress={chooseId} />;
    return (
      <PhotoGuide
        key="idPhoto"
        photo="idPhoto"
        onTake={take}
        onBack={stepBack}
        otherAction={choose}
      />
    );
  }
  return (
    <CheckPhotos photos={{ selfie, idPhoto }} onRetake={take} onBack={stepBack} onSent={onSent} />
  );
}
