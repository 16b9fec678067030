import { FULL_PHOTO_PIXELS, MAX_PHOTO_MEGAPIXELS } from "@outlend/shared/contracts/photos";
import pLimit from "p-limit";
import sharp from "sharp";
import { invalidField } from "../../refusal";

export const PHOTO_SIZES = ["grid", "full"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

/** WebP is smaller, but its encoder needs the whole picture in memory, and several times as long. */
export const PHOTO_NAMES: Record<PhotoSize, string> = { grid: "grid.webp", full: "full.jpg" };

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const READING = { autoOrient: true, limitInputPixels: MAX_PHOTO_MEGAPIXELS * 1e6 };

// No upload is read twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

/**
 * Each encode takes several threads, and glibc keeps a photo's worth of memory for every thread
 * that ever had one. Two at once also leave half of Node's thread pool to passwords and files.
 */
const inTurn = pLimit(2);

export function photoFileName(id: string, size: PhotoSize): string {
  return `${id}-${PHOTO_NAMES[size]}`;
}

async function encode(upload: Buffer): Promise<PhotoFiles> {
  const { format } = await sharp(upload, READING).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`${format} is not accepted`);

  // Opened afresh for each size, because `clone()` would copy the upload.
  const full = sharp(upload, READING)
    .resize(FULL_PHOTO_PIXELS, FULL_PHOTO_PIXELS, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 75, optimiseCoding: false });
  const grid = sharp(upload, READING)
    .resize(480, 640, { fit: "cover", withoutEnlargement: true })
    .webp({ quality: 72, effort: 2 });
  const [fullBytes, gridBytes] = await Promise.all([
    inTurn(() => full.toBuffer()),
    inTurn(() => grid.toBuffer()),
  ]);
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
