import { setBackend } from "@tensorflow/tfjs";
import * as faceApi from "@vladmandic/face-api/dist/face-api.node-wasm.js";
import path from "node:path";
import sharp from "sharp";
import type { Face } from "./judgeFaces";

/** One way of looking at a photo. A larger `inputSize` finds smaller faces, and misses huge ones. */
export interface Look {
  turn: number;
  inputSize: number;
}

/** Call it once a thread, before the rest. The weights come with the package. */
export async function loadFaceModels(): Promise<void> {
  const weights = path.join(require.resolve("@vladmandic/face-api/package.json"), "../model");
  await setBackend("wasm");
  await faceApi.nets.tinyFaceDetector.loadFromDisk(weights);
  await faceApi.nets.faceLandmark68Net.loadFromDisk(weights);
  await faceApi.nets.faceRecognitionNet.loadFromDisk(weights);
}

async function withPixels<Result>(
  photo: Uint8Array,
  turn: number,
  work: (pixels: faceApi.TNetInput) => Promise<Result>,
): Promise<Result> {
  const { data, info } = await sharp(photo)
    .rotate(turn)
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = faceApi.tf.tensor3d(data, [info.height, info.width, info.channels]);
  try {
    return await work(pixels);
  } finally {
    pixels.dispose();
  }
}

/** The confidence of the clearest face, or 0. It costs much less than describing the faces. */
export async function clearestConfidence(photo: Uint8Array, look: Look): Promise<number> {
  const options = new faceApi.TinyFaceDetectorOptions({ inputSize: look.inputSize });
  const found = await withPixels(photo, look.turn, (pixels) =>
    faceApi.tinyFaceDetector(pixels, options),
  );
  return Math.max(0, ...found.map(({ score }) => score));
}

export async function describeFaces(photo: Uint8Array, look: Look): Promise<Face[]> {
  const options = new faceApi.TinyFaceDetectorOptions({ inputSize: look.inputSize });
  const found = await withPixels(photo, look.turn, (pixels) =>
    faceApi.detectAllFaces(pixels, options).withFaceLandmarks().withFaceDescriptors().run(),
  );
  return found.map(({ descriptor, detection }) => ({
    descriptor: [...descriptor],
    confidence: detection.score,
    width: detection.box.width,
    turn: look.turn,
  }));
}
