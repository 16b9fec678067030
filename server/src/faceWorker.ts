import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { FaceComparison } from "./services/faces/faceMatcher";
import { loadFaceModels } from "./services/faces/faceModels";
import { findIdFaces, findSelfieFaces } from "./services/faces/findFaces";
import { judgeFaces } from "./services/faces/judgeFaces";

export type PhotoPair = Record<IdentityPhoto, Uint8Array>;

async function compare({ selfie, idPhoto }: PhotoPair): Promise<FaceComparison> {
  return judgeFaces(await findSelfieFaces(selfie), await findIdFaces(idPhoto));
}

// The entry point of a matcher thread. Piscina sends it no work until this promise resolves.
export default loadFaceModels().then(() => compare);
