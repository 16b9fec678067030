import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { FaceComparison } from "./services/faces/faceMatcher";
import { loadFaceModels } from "./services/faces/faceModels";
import { findIdFaces, findSelfieFaces } from "./services/faces/findFaces";
import { judgeFaces } from "./services/faces/judgeFaces";

export type PhotoPair = Record<IdentityPhoto, Uint8Array>;

async function compare({ selfie, idPhoto }: PhotoPair): Promise<FaceComparison> {
  const selfieFaces = await findSelfieFaces(selfie);
  // Searched as an ID, one file could be framed differently enough to pass for a second picture.
  const sameFile = Buffer.compare(selfie, idPhoto) === 0;
  return judgeFaces(selfieFaces, sameFile ? selfieFaces : await findIdFaces(idPhoto));
}

// The entry point of a matcher thread. Piscina sends it no work until this promise resolves.
export default loadFaceModels().then(() => compare);
