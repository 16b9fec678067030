import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { StepProgress } from "@/components/bases/StepProgress";
import { BackHeader } from "@/components/header/BackHeader";
import { goBack } from "@/components/header/goBack";
import { isPublished } from "@/hooks/drafts/draftListings";
import { useDiscardDraft } from "@/hooks/drafts/useDiscardDraft";
import { useMyDrafts } from "@/hooks/drafts/useMyDrafts";
import { askToConfirm } from "@/stores/confirmation";
import { showDone } from "@/stores/snackbar";
import { STEP_ORDER } from "./steps";
import type { ListingFlow } from "./useListingFlow";

export function ListingHeader({ draft, publishing, back }: ListingFlow): ReactNode {
  const discardDraft = useDiscardDraft();
  const unsent = useMyDrafts().some(({ id }) => id === draft.id) && !publishing;

  function leaveAsDraft(): void {
    showDone("Draft saved on this phone");
    router.dismissTo("/my-store?group=draft");
  }

  async function discardChanges(): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Discard your changes?",
      message: "Your listing stays as it was.",
      action: "Discard changes",
      dismiss: "Keep editing",
      destructive: true,
    });
    if (!confirmed) return;
    discardDraft(draft.id);
    goBack();
  }

  if (isPublished(draft)) {
    const discard = <Button label="Discard" variant="destructiveLink" onPress={discardChanges} />;
    return <BackHeader title="Edit item" onBack={back} actions={unsent && discard} />;
  }
  const save = <Button label="Save draft" variant="link" onPress={leaveAsDraft} />;
  return (
    <BackHeader title="List an item" onBack={back} actions={unsent && save}>
      <StepProgress step={STEP_ORDER.indexOf(draft.step) + 1} count={STEP_ORDER.length} />
    </BackHeader>
  );
}
