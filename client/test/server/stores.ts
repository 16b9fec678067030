import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { reviewEndpoints } from "@outlend/shared/contracts/reviews";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { randomUUID } from "node:crypto";
import { aPublicUser, MY_CAMPUS, MY_ID } from "./accounts";
import { anItem } from "./items";
import { aPhoto } from "./photos";

export const STORE_ID = randomUUID();

export const aPage = (...results) => ({ results, nextCursor: null });

export const anOwnStore = (overrides = {}) => ({
  id: STORE_ID,
  ownerUserId: MY_ID,
  name: "The Spare Rail",
  bio: "",
  campusId: MY_CAMPUS.id,
  campus: MY_CAMPUS,
  createdAt: "2035-02-01T00:00:00.000Z",
  friends: [],
  itemCounts: { live: 0, draft: 0, paused: 0 },
  ...overrides,
});

export function aPublicStore({ lister = aPublicUser(), ...overrides } = {}) {
  return anOwnStore({ ownerUserId: lister.id, lister, itemCount: 0, ...overrides });
}

export const aFriend = (overrides = {}) => ({
  id: randomUUID(),
  storeId: STORE_ID,
  label: "Jess",
  payoutSharePct: 70,
  ...overrides,
});

export const aListing = ({ photoIds = [randomUUID()], ...overrides } = {}) =>
  anItem({
    photoIds,
    photos: photoIds.map((id) => aPhoto(id).url),
    storeId: STORE_ID,
    friendOwnerId: null,
    ownArea: false,
    ownerBlocks: [],
    bookingBlocks: [],
    confirmed: true,
    hidden: false,
    ...overrides,
  });

export function aReview({ author = aPublicUser({ name: "Tom B." }), ...overrides } = {}) {
  return {
    id: randomUUID(),
    bookingId: randomUUID(),
    authorId: author.id,
    targetId: randomUUID(),
    author,
    authorRole: "borrower",
    itemTitle: "Velvet mini",
    stars: 5,
    text: "Just like the photos.",
    revealed: true,
    createdAt: "2025-05-01T00:00:00.000Z",
    ...overrides,
  };
}

export const storeAnswers = () => [
  [storeEndpoints.mine, anOwnStore()],
  [storeEndpoints.get, aPublicStore()],
  [storeEndpoints.items, aPage()],
  [reviewEndpoints.ofStore, aPage()],
  [listingEndpoints.list, aPage()],
  [searchEndpoints.labels, aPage()],
];
