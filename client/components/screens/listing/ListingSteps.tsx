import type { Listing } from "@outlend/shared/contracts/listings";
import type { OwnStore } from "@outlend/shared/contracts/stores";
import * as Haptics from "expo-haptics";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Checkbox } from "@/components/bases/Checkbox";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { goBack } from "@/components/header/goBack";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useOnline } from "@/hooks/app/useOnline";
import { isPublished } from "@/hooks/drafts/draftListings";
import type { Draft } from "@/stores/listingDrafts";
import { showDone } from "@/stores/snackbar";
import { DatesStep } from "./DatesStep";
import { DetailsStep } from "./DetailsStep";
import { ListingHeader } from "./ListingHeader";
import { PhotosStep } from "./PhotosStep";
import { PreviewStep } from "./PreviewStep";
import { PriceStep } from "./PriceStep";
import { Published } from "./Published";
import { STEPS } from "./steps";
import { useListingFlow } from "./useListingFlow";

const STEP_VIEWS = {
  photos: PhotosStep,
  details: DetailsStep,
  price: PriceStep,
  dates: DatesStep,
  preview: PreviewStep,
};

export function ListingSteps({ start, store }: { start: Draft; store: OwnStore }): ReactNode {
  const [published, setPublished] = useState<Listing | null>(null);
  const online = useOnline();
  const editing = isPublished(start);

  function finish(listing: Listing): void {
    if (editing) {
      showDone("Changes saved");
      goBack();
      return;
    }
    setPublished(listing);
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  const { back, forward, publishing, ...stepProps } = useListingFlow(start, finish);
  const { draft, change, problems } = stepProps;
  useBackButton(useIsFocused() && !published ? back : undefined);
  if (published) return <Published listing={published} store={store} />;

  const StepView = STEP_VIEWS[draft.step];
  const footer =
    draft.step === "preview" ? (
      <>
        <Checkbox
          label="The photos and details are accurate, and I'll clean it between rentals"
          checked={draft.confirmed}
          onChange={(confirmed) => change({ confirmed })}
          error={problems.confirmed}
        />
        <Button
          label={editing ? "Save changes" : "Publish"}
          busy={publishing}
          disabled={!online}
          onPress={forward}
        />
        {!online && (
          <Text variant="caption" className="text-center">
            It's saved on this phone until you're back online.
          </Text>
        )}
      </>
    ) : (
      <Button label={draft.previewed ? "Back to preview" : "Next"} onPress={forward} />
    );

  return (
    <ScrollScreen
      key={draft.step}
      header={<ListingHeader draft={draft} publishing={publishing} onBack={back} />}
      footer={footer}
    >
      <Text variant="title">{STEPS[draft.step].title}</Text>
      <StepView store={store} {...stepProps} />
    </ScrollScreen>
  );
}
