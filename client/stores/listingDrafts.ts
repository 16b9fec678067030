import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Listing, ListingStatus } from "@outlend/shared/contracts/listings";
import type { Point } from "@outlend/shared/rules/distance";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ListingStep = "photos" | "details" | "price" | "dates" | "preview";

export interface DraftPhoto {
  /** Its name among the phone's draft photos, or else its link. */
  source: string;
  onPhone: boolean;
  uploadId: string | null;
}

type AsListed = Pick<
  Listing,
  | "title"
  | "description"
  | "careNote"
  | "size"
  | "colour"
  | "label"
  | "eventTypes"
  | "friendOwnerId"
  | "ownArea"
  | "ownerBlocks"
  | "confirmed"
>;

/** A new item, or unsaved changes to the item that has the same id. */
export interface Draft extends AsListed {
  id: string;
  ownerId: string;
  /** Null while the server knows nothing of it. */
  itemStatus: ListingStatus | null;
  step: ListingStep;
  /** Once it has been previewed, each step leads straight back there. */
  previewed: boolean;
  photos: DraftPhoto[];
  typedPrice: string;
  typedDeposit: string;
  /** A newly chosen area, already snapped. */
  point: Point | null;
}

interface ListingDrafts {
  /** Of every account that has used this phone, latest first. */
  drafts: Draft[];
  /** The draft that the camera or the library is open for, even one that is still blank. */
  pickingFor: Draft | null;
}

export const useListingDraftsStore = create<ListingDrafts>()(
  persist((): ListingDrafts => ({ drafts: [], pickingFor: null }), {
    name: "outlend.drafts",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function draftsOtherThan(id: string): Draft[] {
  return useListingDraftsStore.getState().drafts.filter((draft) => draft.id !== id);
}

export function readDraft(id: string): Draft | undefined {
  return useListingDraftsStore.getState().drafts.find((draft) => draft.id === id);
}

export function writeDraft(draft: Draft): void {
  useListingDraftsStore.setState({ drafts: [draft, ...draftsOtherThan(draft.id)] });
}

export function forgetDraft(id: string): void {
  useListingDraftsStore.setState({ drafts: draftsOtherThan(id) });
}

/** For work that ends later, when the draft may have changed or gone. */
export function changeDraftPhotos(
  id: string,
  change: (photos: DraftPhoto[]) => DraftPhoto[],
): void {
  const draft = readDraft(id);
  if (draft) writeDraft({ ...draft, photos: change(draft.photos) });
}
