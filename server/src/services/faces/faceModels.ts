import { setBackend } from "@tensorflow/tfjs";
import * as faceApi from "@vladmandic/face-api/dist/face-api.node-wasm.js";
import path from "node:path";
import sharp, { type OutputInfo } from "sharp";
import { THUMBNAIL_PIXELS } from "./isSamePicture";
import type { Face } from "./judgeFaces";

/** One way of looking at a photo. A larger `inputSize` finds smaller faces, and misses huge ones. */
interface Look {
  turn: number;
  inputSize: number;
}

/** Call it once a thread, before describing faces. The weights come with the package. */
export async function loadFaceModels(): Promise<void> {
  const weights = path.join(require.resolve("@vladmandic/face-api/package.json"), "../model");
  await setBackend("wasm");
  await faceApi.nets.tinyFaceDetector.loadFromDisk(weights);
  await faceApi.nets.faceLandmark68Net.loadFromDisk(weights);
  await faceApi.nets.faceRecognitionNet.loadFromDisk(weights);
}

function thumbnailOf(pixels: Buffer, raw: OutputInfo, box: faceApi.Box): Promise<Uint8Array> {
  const { left, top, width, height } = box.clipAtImageBorders(raw.width, raw.height);
  return sharp(pixels, { raw })
    .extract({ left, top, width, height })
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS)
    .greyscale()
    .raw()
    .toBuffer();
}

export async function describeFaces(photo: Uint8Array, { turn, inputSize }: Look): Promise<Face[]> {
  const { data, info } = await sharp(photo)
    .rotate(turn)
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = faceApi.tf.tensor3d(data, [info.height, info.width, info.channels]);
  try {
    const found = await faceApi
      .detectAllFaces(pixels, new faceApi.TinyFaceDetectorOptions({ inputSize }))
      .withFaceLandmarks()
      .withFaceDescriptors()
      .run();
    return await Promise.all(
      found.map(async ({ descriptor, detection }) => ({
        descriptor: [...descriptor],
        confidence: detection.score,
        width: detection.box.width,
        turn,
        thumbnail: await thumbnailOf(data, info, detection.box),
      })),
    );
  } finally {
    pixels.dispose();
  }
}
