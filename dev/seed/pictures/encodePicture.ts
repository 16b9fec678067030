import { encodePhoto, type PhotoFiles } from "@outlend/server/src/models/photos/photoFiles";
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import sharp from "sharp";

const CACHE_FOLDER = path.join(__dirname, "../../../.data/seed-pictures");

/** Sends an SVG through the photo pipeline. That is most of a seed's time, so it is kept on disk. */
export async function encodePicture(svg: string): Promise<PhotoFiles> {
  const cached = path.join(CACHE_FOLDER, createHash("sha256").update(svg).digest("hex"));
  if (existsSync(cached)) return deserialize(await readFile(cached));

  const upload = await sharp(Buffer.from(svg))
    .jpeg({ quality: 95, chromaSubsampling: "4:4:4" })
    .toBuffer();
  const files = await encodePhoto(upload, "photo");

  // Renamed into place, so that an interrupted run leaves no half-written picture.
  const unfinished = `${cached}-${randomUUID()}`;
  await mkdir(CACHE_FOLDER, { recursive: true });
  await writeFile(unfinished, serialize(files));
  await rename(unfinished, cached);
  return files;
}
