import type { Listing, ListingChanges } from "@outlend/shared/contracts/listings";
import { parsePrice, priceAsTyped } from "@outlend/shared/rules/prices";
import type { Draft, DraftPhoto } from "@/stores/listingDrafts";

export function blankDraft(id: string, ownerId: string): Draft {
  return {
    id,
    ownerId,
    itemStatus: null,
    step: "photos",
    previewed: false,
    photos: [],
    title: "",
    description: "",
    careNote: "",
    size: null,
    colour: null,
    label: "",
    eventTypes: [],
    typedPrice: "",
    typedDeposit: "",
    friendOwnerId: null,
    ownArea: false,
    point: null,
    ownerBlocks: [],
    confirmed: false,
  };
}

/** The fields that a draft and a listing hold in the same form. */
function commonFields(from: Draft | Listing) {
  const { title, description, careNote, size, colour, label, eventTypes } = from;
  const { friendOwnerId, ownerBlocks, confirmed } = from;
  return {
    title,
    description,
    careNote,
    size,
    colour,
    label,
    eventTypes,
    friendOwnerId,
    ownerBlocks,
    confirmed,
  };
}

function photosOfListing({ photos, photoIds }: Listing): DraftPhoto[] {
  return photos.map((source, index) => ({
    source,
    onPhone: false,
    uploadId: photoIds[index] ?? null,
  }));
}

export function draftOfListing(listing: Listing, ownerId: string): Draft {
  const published = listing.status !== "draft";
  return {
    ...commonFields(listing),
    id: listing.id,
    ownerId,
    itemStatus: listing.status,
    step: published ? "preview" : "photos",
    previewed: published,
    photos: photosOfListing(listing),
    typedPrice: listing.pricePerDayMinor > 0 ? priceAsTyped(listing.pricePerDayMinor) : "",
    typedDeposit: listing.depositMinor > 0 ? priceAsTyped(listing.depositMinor) : "",
    ownArea: listing.ownArea,
    point: null,
  };
}

export function isPublished({ itemStatus }: Draft): boolean {
  return itemStatus === "live" || itemStatus === "paused";
}

export function amountsOf(draft: Draft): Pick<Listing, "pricePerDayMinor" | "depositMinor"> {
  return {
    pricePerDayMinor: parsePrice(draft.typedPrice) ?? 0,
    depositMinor: parsePrice(draft.typedDeposit) ?? 0,
  };
}

/** What to send to publish a draft. An edit leaves the status alone, so a paused item stays so. */
export function changesOfDraft(draft: Draft): ListingChanges {
  return {
    ...commonFields(draft),
    ...amountsOf(draft),
    ...(draft.ownArea ? draft.point : { lat: null, lng: null }),
    photoIds: draft.photos.flatMap((photo) => photo.uploadId ?? []),
    status: isPublished(draft) ? undefined : "live",
  };
}
