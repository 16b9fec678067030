import sharp from "sharp";
import { encodePhoto } from "../../src/models/photos/photoFiles";
import { privatePhoto } from "../../src/models/photos/photoLinks";
import { storePhoto } from "../../src/models/photos/storePhoto";

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

export function aJpeg({ width = 60, height = 80, colour = "#C8202F" } = {}) {
  return plain(width, height, colour).toBuffer();
}

/** Stored 80 wide and 60 high, with a tag that turns it upright and a GPS position. */
export function aSidewaysJpegWithGps() {
  return plain(80, 60, "#2853B8")
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "33/1 55/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

export async function aPhoto(context, owner) {
  const files = await encodePhoto(await aJpeg(), "photo");
  return privatePhoto(context, await storePhoto(context, owner.id, "upload", files));
}
