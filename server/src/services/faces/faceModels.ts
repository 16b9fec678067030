import { setBackend } from "@tensorflow/tfjs";
import * as faceApi from "@vladmandic/face-api/dist/face-api.node-wasm.js";
import path from "node:path";
import sharp from "sharp";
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
    return found.map(({ descriptor, detection }) => ({
      descriptor: [...descriptor],
      confidence: detection.score,
      width: detection.box.width,
      turn,
    }));
  } finally {
    pixels.dispose();
  }
}
