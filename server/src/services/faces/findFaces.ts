import { describeFaces } from "./faceModels";
import type { Face } from "./judgeFaces";

// Each size is tried only when those before it weren't enough.
const SELFIE_INPUT_SIZES = [416, 224, 608];
const ID_INPUT_SIZES = [800, 416];
/** At the wrong size, a close-up may be found only upside down, and less surely than this. */
const SURE_CONFIDENCE = 0.8;

async function lookAt(photo: Uint8Array, inputSize: number, turns: number[]): Promise<Face[]> {
  const faces: Face[] = [];
  for (const turn of turns) faces.push(...(await describeFaces(photo, { turn, inputSize })));
  return faces;
}

/** A selfie must show a face as it is. The other turns tell whether that face is the right way up. */
export async function findSelfieFaces(photo: Uint8Array): Promise<Face[]> {
  for (const inputSize of SELFIE_INPUT_SIZES) {
    const faces = await lookAt(photo, inputSize, [0]);
    if (faces.length > 0) return [...faces, ...(await lookAt(photo, inputSize, [90, 180, 270]))];
  }
  return [];
}

/** A card on a table is photographed any way up. */
export async function findIdFaces(photo: Uint8Array): Promise<Face[]> {
  const faces: Face[] = [];
  for (const inputSize of ID_INPUT_SIZES) {
    faces.push(...(await lookAt(photo, inputSize, [0, 90, 180, 270])));
    if (faces.some(({ confidence }) => confidence >= SURE_CONFIDENCE)) break;
  }
  return faces;
}
