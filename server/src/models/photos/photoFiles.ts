import { FULL_PHOTO_PIXELS, MAX_PHOTO_MEGAPIXELS } from "@outlend/shared/contracts/photos";
import sharp from "sharp";
import { invalidField } from "../../refusal";

export const PHOTO_SIZES = ["grid", "full"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

// No upload is read twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

export function photoFileName(id: string, size: PhotoSize): string {
  return `${id}-${size}.webp`;
}

async function encode(upload: Buffer): Promise<PhotoFiles> {
  const image = sharp(upload, { autoOrient: true, limitInputPixels: MAX_PHOTO_MEGAPIXELS * 1e6 });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`${format} is not accepted`);

  const full = image
    .clone()
    .resize(FULL_PHOTO_PIXELS, FULL_PHOTO_PIXELS, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: 80, effort: 1 });
  const grid = image
    .clone()
    .resize(480, 640, { fit: "cover", withoutEnlargement: true })
    .webp({ quality: 72, effort: 2 });
  const [fullBytes, gridBytes] = await Promise.all([full.toBuffer(), grid.toBuffer()]);
  return { full: fullBytes, grid: gridBytes };
}

/** Turns an upload upright and re-encodes it in both sizes, which drops all of its metadata. */
export async function encodePhoto(upload: Buffer, field: string): Promise<PhotoFiles> {
  try {
    return await encode(upload);
  } catch {
    throw invalidField(
      field,
      `We couldn't read that photo. Use a JPEG, PNG or WebP of up to ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    );
  }
}
