import { listingChangesSchema, type ListingChanges } from "@outlend/shared/contracts/listings";
import { contactDetailsProblem } from "@outlend/shared/rules/contactDetails";
import { missingToPublish } from "@outlend/shared/rules/listings";
import { parsePrice } from "@outlend/shared/rules/prices";
import type { Draft } from "@/stores/listingDrafts";
import { amountsOf, changesOfDraft } from "./draftListings";

export type ListingField = keyof ListingChanges;
export type Problems = Partial<Record<ListingField, string>>;

const TEXT_FIELDS = ["title", "label", "description", "careNote"] as const;
const UNREADABLE = "Use an amount like 7.50.";

const isUnreadable = (typed: string): boolean => typed.trim() !== "" && parsePrice(typed) === null;

/** What the server would refuse in this draft, found by the same rules. */
export function draftProblems(draft: Draft, phoneRegion: string): Problems {
  const photoIds = draft.photos.map((photo) => photo.source);
  const problems = missingToPublish({ ...draft, ...amountsOf(draft), photoIds });

  for (const issue of listingChangesSchema.safeParse(changesOfDraft(draft)).error?.issues ?? []) {
    problems[String(issue.path[0])] = issue.message;
  }
  for (const field of TEXT_FIELDS) {
    const problem = contactDetailsProblem(draft[field], phoneRegion);
    if (problem) problems[field] = problem;
  }
  if (isUnreadable(draft.typedPrice)) problems.pricePerDayMinor = UNREADABLE;
  if (isUnreadable(draft.typedDeposit)) problems.depositMinor = UNREADABLE;
  return problems;
}
