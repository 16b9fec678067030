export type FaceComparison =
  | { outcome: "scored"; score: number }
  | { outcome: "no_face" | "several_faces"; photo: "selfie" | "idPhoto" };

export interface FaceMatcher {
  /** Both photos are JPEGs. The score runs from 0 (strangers) to 1 (the same person). */
  compare(selfie: Buffer, idPhoto: Buffer): Promise<FaceComparison>;
}
