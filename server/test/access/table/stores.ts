import { randomUUID } from "node:crypto";
import { addFriend } from "../../../src/models/stores/addFriend";
import { aPhoto } from "../../builders/photos";
import { about, having, own, row, STUDENTS, VERIFIED } from "./access";
import { anOwnItem, POINT } from "./browsing";

const FRIEND = { label: "Priya", payoutSharePct: 70 };

const theStore = ({ owner }) => owner.store;
export const aFriend = ({ server, owner }) => addFriend(server, owner.id, FRIEND);

const aListing = async (scene) => ({
  title: "Silk slip",
  description: "Bias cut, worn twice.",
  careNote: "Hand wash",
  size: "10",
  colour: "red",
  label: "Kookai",
  eventTypes: ["formal"],
  pricePerDayMinor: 750,
  depositMinor: 4000,
  photoIds: [(await aPhoto(scene.server, scene.owner)).id],
  friendOwnerId: (await aFriend(scene)).id,
  ownerBlocks: [{ startDate: "2035-07-10", endDate: "2035-07-12" }],
  confirmed: true,
  status: "live",
  ...POINT,
});

export const STORE_ROUTES = {
  "POST /photos": row(STUDENTS),

  "GET /me/store": row(STUDENTS, having(aFriend)),
  "PUT /me/store": row(VERIFIED, ({ owner }) => ({
    body: { name: "Second Spin", bio: "Formal wear.", campusId: owner.store.campusId },
  })),
  "GET /stores/:id": row(STUDENTS, about(theStore)),
  "GET /stores/:id/items": row(STUDENTS, async (scene) => ({
    params: { id: (await anOwnItem(scene)).storeId },
    query: POINT,
  })),
  "POST /me/store/friends": row(VERIFIED, { body: FRIEND }),
  "PUT /me/store/friends/:id": row(own(VERIFIED), about(aFriend, { body: FRIEND })),
  "DELETE /me/store/friends/:id": row(own(VERIFIED), about(aFriend)),

  "GET /items/:id": row(STUDENTS, about(anOwnItem, { query: POINT })),
  // A stranger can list, but not with the owner's photo and friend.
  "POST /items": row({ ...VERIFIED, stranger: "invalid_input" }, async (scene) => ({
    body: { ...(await aListing(scene)), clientId: randomUUID() },
  })),
  "PATCH /items/:id": row(own(VERIFIED), async (scene) => ({
    params: { id: (await anOwnItem(scene)).id },
    body: await aListing(scene),
  })),
  "DELETE /items/:id": row(own(VERIFIED), about(anOwnItem)),
  "GET /me/items": row(STUDENTS, having(anOwnItem)),
  "GET /me/items/:id": row(own(STUDENTS), about(anOwnItem)),
};
