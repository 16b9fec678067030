import sharp from "sharp";
import { aLister } from "../builders/items";
import { aPhoto, aSidewaysJpegWithGps } from "../builders/photos";
import { serverForEachTest } from "../support/testServer";
import { postItem } from "./postItem";

const server = serverForEachTest();

const isPublic = async (id) => (await server.visitor.get(`/photos/${id}/full.jpg`)).ok;

test("a sideways photo with GPS is upright and without it on a listing", async () => {
  const lister = await aLister(server);
  const upload = await server
    .as(lister)
    .post("/photos")
    .attach("photo", await aSidewaysJpegWithGps(), "photo.jpg");

  const { body: item } = await postItem(server, lister, { photoIds: [upload.body.id] });

  const { body: bytes } = await server.visitor.get(item.photos[0]);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
});

test("five photos keep their chosen order on every route", async () => {
  const lister = await aLister(server);
  const uploads = await Promise.all([1, 2, 3, 4, 5].map(() => aPhoto(server, lister)));
  const photoIds = [3, 0, 4, 2, 1].map((index) => uploads[index].id);
  const read = async (path) => (await server.as(lister).get(path)).body;

  const { body: item } = await postItem(server, lister, { photoIds });

  const wholeItems = [
    item,
    await read(`/items/${item.id}`),
    await read(`/me/items/${item.id}`),
    (await read("/me/items")).results[0],
  ];
  const links = photoIds.map((id) => `/photos/${id}/full.jpg`);
  for (const { photos } of wholeItems) expect(photos).toEqual(links);
  for (const grid of ["/items", `/stores/${item.storeId}/items`]) {
    expect((await read(grid)).results[0].coverUrl).toContain(photoIds[0]);
  }
});

test("a draft's photo opens only by its lister's own link", async () => {
  const { body: draft } = await postItem(server, await aLister(server), { status: "draft" });

  expect(await isPublic(draft.photoIds[0])).toBe(false);
  await server.visitor.get(draft.photos[0]).expect(200);
});

test("publishing a draft makes its photos public", async () => {
  const lister = await aLister(server);
  const { body: draft } = await postItem(server, lister, { status: "draft" });

  await server.as(lister).patch(`/items/${draft.id}`).send({ status: "live" });

  expect(await isPublic(draft.photoIds[0])).toBe(true);
});

test("a photo taken off a listing stops being public", async () => {
  const lister = await aLister(server);
  const { body: item } = await postItem(server, lister);
  const replacement = await aPhoto(server, lister);

  await server
    .as(lister)
    .patch(`/items/${item.id}`)
    .send({ photoIds: [replacement.id] });

  expect([await isPublic(item.photoIds[0]), await isPublic(replacement.id)]).toEqual([false, true]);
});

test("a removed item's photos stop being public", async () => {
  const lister = await aLister(server);
  const { body: item } = await postItem(server, lister);

  await server.as(lister).delete(`/items/${item.id}`);

  expect(await isPublic(item.photoIds[0])).toBe(false);
});
