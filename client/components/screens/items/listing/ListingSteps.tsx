import type { Listing } from "@outlend/shared/contracts/listings";
import type { OwnStore } from "@outlend/shared/contracts/stores";
import * as Haptics from "expo-haptics";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { goBack } from "@/components/header/goBack";
import { useBackButton } from "@/hooks/app/useBackButton";
import { isPublished } from "@/hooks/drafts/draftListings";
import type { Draft } from "@/stores/listingDrafts";
import { showDone } from "@/stores/snackbar";
import { DatesStep } from "./DatesStep";
import { DetailsStep } from "./DetailsStep";
import { ListingFooter } from "./ListingFooter";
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

  function finish(listing: Listing): void {
    if (isPublished(start)) {
      showDone("Changes saved");
      goBack();
      return;
    }
    setPublished(listing);
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  const flow = useListingFlow(start, finish);
  useBackButton(useIsFocused() && !published ? flow.back : undefined);
  if (published) return <Published listing={published} store={store} />;

  const { step } = flow.draft;
  const title = step === "preview" && isPublished(start) ? "What's changed?" : STEPS[step].title;
  const StepView = STEP_VIEWS[step];
  return (
    <ScrollScreen
      key={step}
      header={<ListingHeader {...flow} />}
      footer={<ListingFooter {...flow} />}
    >
      <Text variant="title">{title}</Text>
      <StepView store={store} {...flow} />
    </ScrollScreen>
  );
}
