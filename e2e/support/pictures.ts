import sharp from "sharp";

/** A photo-sized file of one colour, for a file chooser. */
export async function aPicture(colour) {
  const canvas = { width: 900, height: 1200, channels: 3, background: colour };
  const buffer = await sharp({ create: canvas }).jpeg().toBuffer();
  return { name: `${colour}.jpg`, mimeType: "image/jpeg", buffer };
}
