import { MAX_PHOTO_MEGABYTES } from "@outlend/shared/contracts/photos";
import fc from "fast-check";
import sharp from "sharp";
import { aJpeg } from "../builders/photos";
import { SEED } from "./mutations";
import { stageForAllTests } from "./stage";
import { ROUTES } from "./table";

const { repeatedly } = stageForAllTests();

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="60" height="80"/>';

/** A small file whose header says that it holds 900 megapixels. */
async function aHugePixelJpeg() {
  const jpeg = await aJpeg();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frameHeader + 5);
  jpeg.writeUInt16BE(30_000, frameHeader + 7);
  return jpeg;
}

const IMAGES = [
  ["an empty file", 400, () => Buffer.alloc(0)],
  ["an SVG", 400, () => Buffer.from(SVG)],
  ["a JPEG that is cut short", 400, async () => (await aJpeg()).subarray(0, -20)],
  ["900 megapixels", 400, aHugePixelJpeg],
  ["a file over the limit", 413, () => Buffer.alloc(MAX_PHOTO_MEGABYTES * 2 ** 20 + 1)],
  ["a single pixel", 201, () => aJpeg({ width: 1, height: 1 })],
];

const FILE_FIELDS = ROUTES.flatMap((route) =>
  (route.endpoint.files ?? []).map((field) => [field, route.name, route]),
);

describe.each(FILE_FIELDS)("the %s of %s", (field, _name, route) => {
  const withImage = (bytes) => ({
    change: (call) => ({ ...call, files: { ...call.files, [field]: bytes } }),
  });

  test.each(IMAGES)("as %s answers %i", async (_what, status, make) => {
    expect((await repeatedly(route)(withImage(await make()))).status).toBe(status);
  });

  test.each(["jpeg", "png", "webp"])("as a damaged %s is taken or refused", async (format) => {
    const whole = await sharp(await aJpeg())
      .toFormat(format)
      .toBuffer();
    const damage = fc.tuple(fc.nat(whole.length - 1), fc.nat(255));
    const send = repeatedly(route);

    for (const [position, byte] of fc.sample(damage, { seed: SEED, numRuns: 6 })) {
      const damaged = Buffer.from(whole).fill(byte, position, position + 1);
      expect([201, 400]).toContain((await send(withImage(damaged))).status);
    }
  });
});
