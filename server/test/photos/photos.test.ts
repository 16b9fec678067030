import { DAY_MS } from "@outlend/shared/rules/dates";
import { readdirSync } from "node:fs";
import sharp from "sharp";
import { erasePhotos } from "../../src/models/photos/erasePhotos";
import { aLister, anItem } from "../builders/items";
import { aJpeg, aPhoto, aSidewaysJpegWithGps } from "../builders/photos";
import { aStudent } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function upload(bytes) {
  const student = await aStudent(server);
  return server.as(student).post("/photos").attach("photo", bytes, "photo.jpg");
}

async function metadataAt(link) {
  const { body } = await server.visitor.get(link).expect(200);
  return sharp(body).metadata();
}

test("a sideways photo with GPS comes back upright and without it", async () => {
  const { body } = await upload(await aSidewaysJpegWithGps());

  const { width, height, exif } = await metadataAt(body.url);

  expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
});

test("a large photo is kept in a grid size and a full size", async () => {
  const { body } = await upload(await aJpeg({ width: 3000, height: 4000 }));

  expect(await metadataAt(body.gridUrl)).toMatchObject({ width: 480, height: 640 });
  expect(await metadataAt(body.url)).toMatchObject({ width: 1200, height: 1600 });
});

test.each([
  ["text", "not a picture"],
  ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("%s is refused as a photo", async (_kind, content) => {
  const { status, body } = await upload(Buffer.from(content));

  expect(status).toBe(400);
  expect(body.error.fields.photo).toMatch(/JPEG, PNG or WebP/);
});

test("a private photo doesn't open without its pass", async () => {
  const photo = await aPhoto(server, await aStudent(server));

  const { status } = await server.visitor.get(`/photos/${photo.id}/full.jpg`);

  expect(status).toBe(404);
});

test("a private photo's link expires", async () => {
  const photo = await aPhoto(server, await aStudent(server));
  server.clock.advance(DAY_MS);

  expect((await server.visitor.get(photo.url)).status).toBe(404);
});

test("a listed photo opens without a pass", async () => {
  const item = await anItem(server, await aLister(server));

  const { status } = await server.visitor.get(`/photos/${item.photoIds[0]}/grid.webp`);

  expect(status).toBe(200);
});

test("erasing a photo removes its files", async () => {
  const photo = await aPhoto(server, await aStudent(server));

  await erasePhotos(server, [photo.id]);
  await runDueJobs(server);

  expect(readdirSync(server.settings.PHOTO_FOLDER).join()).not.toContain(photo.id);
});

test.each(["url", "gridUrl"])("a photo's %s is served as the format that it is", async (link) => {
  const photo = await aPhoto(server, await aStudent(server));

  const { type, body } = await server.visitor.get(photo[link]).expect(200);

  expect(type).toBe(`image/${(await sharp(body).metadata()).format}`);
});
