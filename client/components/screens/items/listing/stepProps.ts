import type { OwnStore } from "@outlend/shared/contracts/stores";
import type { Problems } from "@/hooks/drafts/draftProblems";
import type { DraftUploads } from "@/hooks/drafts/useDraftUploads";
import type { Draft, ListingStep } from "@/stores/listingDrafts";

export interface StepProps {
  store: OwnStore;
  draft: Draft;
  /** Saves to the phone at once. */
  change(changes: Partial<Draft>): void;
  goTo(step: ListingStep): void;
  /** Empty until the lister tries to move on. */
  problems: Problems;
  uploads: DraftUploads;
}
