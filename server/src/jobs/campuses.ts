import { clearAbandonedSuggestions } from "../models/campuses/awaitingReview";
import { foldOutfitChanges } from "../models/campuses/outfitCounts";
import { scheduledTask } from "./task";

export const campusTasks = [
  scheduledTask("fold_outfit_changes", "*/10 * * * *", foldOutfitChanges),
  scheduledTask("clear_abandoned_suggestions", "40 16 * * *", clearAbandonedSuggestions),
];
