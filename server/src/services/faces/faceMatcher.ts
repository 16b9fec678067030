import type { IdentityPhoto } from "@outlend/shared/contracts/verification";
import type { MatchDoubt } from "@outlend/shared/rules/verification";

export type FaceComparison =
  | { outcome: "scored"; score: number; doubt?: MatchDoubt }
  | { outcome: "no_face" | "several_faces"; photo: IdentityPhoto }
  | { outcome: "busy" };

export interface FaceMatcher {
  /** The score runs from 0 (strangers) to 1 (the same person). */
  compare(selfie: Buffer, idPhoto: Buffer): Promise<FaceComparison>;
  close?(): Promise<void>;
}
