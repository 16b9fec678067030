import type { Listing } from "@outlend/shared/contracts/listings";
import { useState } from "react";
import { goBack } from "@/components/header/goBack";
import { useMarket } from "@/hooks/app/useMarket";
import { isPublished } from "@/hooks/drafts/draftListings";
import { draftProblems } from "@/hooks/drafts/draftProblems";
import { useDraftUploads } from "@/hooks/drafts/useDraftUploads";
import { useMyDrafts } from "@/hooks/drafts/useMyDrafts";
import { usePublishDraft } from "@/hooks/drafts/usePublishDraft";
import { readDraft, writeDraft, type Draft, type ListingStep } from "@/stores/listingDrafts";
import { showFailure } from "@/stores/snackbar";
import type { StepProps } from "./stepProps";
import { problemIn, STEP_ORDER } from "./steps";

export interface ListingFlow extends Omit<StepProps, "store"> {
  publishing: boolean;
  back(): void;
  /** Goes on from this step, or publishes from the last, unless something needs fixing. */
  forward(): void;
}

/** `start` stays off the phone's storage until the lister changes something. */
export function useListingFlow(start: Draft, onPublished: (listing: Listing) => void): ListingFlow {
  const [untouched, setUntouched] = useState(start);
  const [checking, setChecking] = useState(false);
  const draft = useMyDrafts().find(({ id }) => id === untouched.id) ?? untouched;
  const uploads = useDraftUploads(draft);
  const publish = usePublishDraft(draft, uploads);
  const { phoneRegion } = useMarket();
  const position = STEP_ORDER.indexOf(draft.step);

  function change(changes: Partial<Draft>): void {
    if (publish.isError) publish.reset();
    writeDraft({ ...(readDraft(draft.id) ?? draft), ...changes });
  }

  function goTo(step: ListingStep): void {
    if (publish.isPending) return;
    const moved = { ...draft, step, previewed: draft.previewed || step === "preview" };
    if (readDraft(draft.id)) writeDraft(moved);
    setUntouched(moved);
  }

  function back(): void {
    const backToPreview = draft.step === "preview" ? undefined : "preview";
    const step = isPublished(draft) ? backToPreview : STEP_ORDER[position - 1];
    if (step) goTo(step);
    else goBack();
  }

  function forward(): void {
    const problems = draftProblems(draft, phoneRegion);
    const next = STEP_ORDER[position + 1];
    const needsFixing = (next ? [draft.step] : STEP_ORDER).some((step) =>
      problemIn(step, problems),
    );
    setChecking(needsFixing);
    if (needsFixing) return;
    if (next) goTo(draft.previewed ? "preview" : next);
    else publish.mutate(undefined, { onSuccess: onPublished, onError: showFailure });
  }

  const problems = { ...publish.error?.fields, ...(checking && draftProblems(draft, phoneRegion)) };
  return { draft, problems, uploads, publishing: publish.isPending, change, goTo, back, forward };
}
