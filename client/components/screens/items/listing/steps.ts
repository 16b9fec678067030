import type { ListingField, Problems } from "@/hooks/drafts/draftProblems";
import type { ListingStep } from "@/stores/listingDrafts";

export const STEPS: Record<ListingStep, { title: string; fields: ListingField[] }> = {
  photos: { title: "Show it off", fields: ["photoIds"] },
  details: {
    title: "What is it?",
    fields: ["title", "size", "colour", "label", "eventTypes", "description", "careNote"],
  },
  price: { title: "Set your price", fields: ["pricePerDayMinor", "depositMinor", "friendOwnerId"] },
  dates: { title: "When and where", fields: ["ownerBlocks"] },
  preview: { title: "Looking good?", fields: ["confirmed"] },
};

export const STEP_ORDER = Object.keys(STEPS) as ListingStep[];

export function problemIn(step: ListingStep, problems: Problems): string | undefined {
  return STEPS[step].fields.map((field) => problems[field]).find(Boolean);
}
