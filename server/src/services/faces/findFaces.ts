import { clearestConfidence, describeFaces } from "./faceModels";
import type { Face, SelfieFaces } from "./judgeFaces";

// Each size is tried only when those before it found nobody.
const SELFIE_INPUT_SIZES = [416, 224, 608];
const ID_INPUT_SIZES = [800, 416];
const OTHER_TURNS = [90, 180, 270];

export async function findSelfieFaces(photo: Uint8Array): Promise<SelfieFaces> {
  for (const inputSize of SELFIE_INPUT_SIZES) {
    const faces = await describeFaces(photo, { turn: 0, inputSize });
    if (faces.length === 0) continue;

    const turned: number[] = [];
    for (const turn of OTHER_TURNS)
      turned.push(await clearestConfidence(photo, { turn, inputSize }));
    return { faces, upright: faces.some((face) => face.confidence >= Math.max(...turned)) };
  }
  return { faces: [], upright: false };
}

/** A card on a table is photographed any way up, so this looks at it all four ways. */
export async function findIdFaces(photo: Uint8Array): Promise<Face[]> {
  for (const inputSize of ID_INPUT_SIZES) {
    const faces: Face[] = [];
    for (const turn of [0, ...OTHER_TURNS]) {
      faces.push(...(await describeFaces(photo, { turn, inputSize })));
    }
    if (faces.length > 0) return faces;
  }
  return [];
}
