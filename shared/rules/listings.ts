import { addDays, type DateRange } from "./dates";

export const MAX_LISTING_PHOTOS = 8;
export const MAX_PRICE_PER_DAY_MINOR = 100_000;
export const MAX_DEPOSIT_MINOR = 500_000;
/** How far ahead a lister can keep days for themselves. */
export const MAX_KEPT_DAYS_AHEAD = 365;

/** On every listing, ahead of the lister's own care note. */
export const CLEANING_NOTE = "The lister cleans it between rentals.";

interface Publishable {
  photoIds: string[];
  title: string;
  size: string | null;
  colour: string | null;
  pricePerDayMinor: number;
  confirmed: boolean;
}

/** What a draft still needs before it can be published, as a message for each field. */
export function missingToPublish(item: Publishable): Record<string, string> {
  return {
    ...(item.photoIds.length === 0 && { photoIds: "Add at least one photo." }),
    ...(item.title.trim() === "" && { title: "Give it a title." }),
    ...(!item.size && { size: "Choose a size." }),
    ...(!item.colour && { colour: "Choose a colour." }),
    ...(item.pricePerDayMinor <= 0 && { pricePerDayMinor: "Set a price above zero." }),
    ...(!item.confirmed && { confirmed: "Confirm that it's accurate and that you'll clean it." }),
  };
}

/** The same days as the fewest ranges, in order. */
export function mergeRanges(ranges: DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.startDate.localeCompare(b.startDate))) {
    const last = merged.at(-1);
    if (!last || addDays(last.endDate, 1) < range.startDate) merged.push({ ...range });
    else if (range.endDate > last.endDate) last.endDate = range.endDate;
  }
  return merged;
}
