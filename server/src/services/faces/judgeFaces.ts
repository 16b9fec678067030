import { PENDING_SCORE, VERIFIED_SCORE, type MatchDoubt } from "@outlend/shared/rules/verification";
import type { FaceComparison } from "./faceMatcher";
import { isSamePicture } from "./isSamePicture";

export interface Face {
  /** The closer two of these are, the more alike the faces. */
  descriptor: number[];
  /** How sure the detector is that this is a face, from 0 to 1. */
  confidence: number;
  /** In pixels. */
  width: number;
  /** The degrees that the photo was turned by when this face was found. */
  turn: number;
  /** A small greyscale square, row by row. */
  thumbnail: Uint8Array;
}

/** One picture sent twice lands near 0.1. Two pictures of one person are further apart than this. */
const SAME_PICTURE_DISTANCE = 0.25;
const SAME_PERSON_DISTANCE = 0.45;
const STRANGER_DISTANCE = 0.6;
const DOUBTFUL_SCORE = VERIFIED_SCORE - 0.01;

const SCORE_BANDS = [
  { from: 0, to: SAME_PERSON_DISTANCE, best: 1, worst: VERIFIED_SCORE },
  { from: SAME_PERSON_DISTANCE, to: STRANGER_DISTANCE, best: VERIFIED_SCORE, worst: PENDING_SCORE },
  { from: STRANGER_DISTANCE, to: 1, best: PENDING_SCORE, worst: 0 },
];

export function scoreForDistance(distance: number): number {
  const band = SCORE_BANDS.find(({ to }) => distance <= to);
  if (!band) return 0;
  const along = (distance - band.from) / (band.to - band.from);
  return Number((band.best - along * (band.best - band.worst)).toFixed(3));
}

function distanceBetween(a: Face, b: Face): number {
  return Math.hypot(...a.descriptor.map((value, index) => value - (b.descriptor[index] ?? 0)));
}

/**
 * The detector is often just as sure of an upside-down face, but such a face has a shorter
 * descriptor. The weight was tuned on labelled photos.
 */
function clarity(face: Face): number {
  return Math.hypot(...face.descriptor) + 0.25 * face.confidence;
}

/** Clearest first, leaving out passers-by and the small ghost portrait that many cards carry. */
function prominent(faces: Face[]): Face[] {
  const isDwarfed = (face: Face): boolean =>
    faces.some((other) => other.turn === face.turn && other.width > 2 * face.width);
  return faces.filter((face) => !isDwarfed(face)).toSorted((a, b) => clarity(b) - clarity(a));
}

function hasCompany(face: Face, others: Face[]): boolean {
  return others.some(
    (other) => other.turn === face.turn && distanceBetween(face, other) > SAME_PERSON_DISTANCE,
  );
}

/** Held just under the mark, so that a moderator looks. */
function doubtful(doubt: MatchDoubt): FaceComparison {
  return { outcome: "scored", score: DOUBTFUL_SCORE, doubt };
}

/** Decides what the faces found in a selfie and on an ID, each seen all four ways up, amount to. */
export function judgeFaces(selfieFaces: Face[], idFaces: Face[]): FaceComparison {
  const [face, ...alsoInSelfie] = prominent(selfieFaces);
  if (!face) return { outcome: "no_face", photo: "selfie" };
  if (hasCompany(face, alsoInSelfie)) return { outcome: "several_faces", photo: "selfie" };

  const [portrait, ...alsoOnId] = prominent(idFaces);
  if (!portrait) return { outcome: "no_face", photo: "idPhoto" };
  if (hasCompany(portrait, alsoOnId)) return { outcome: "several_faces", photo: "idPhoto" };

  const distance = distanceBetween(face, portrait);
  const closest = Math.min(distance, ...alsoOnId.map((other) => distanceBetween(face, other)));
  if (closest < SAME_PICTURE_DISTANCE) return doubtful("same_picture");

  const score = scoreForDistance(distance);
  if (scoreForDistance(closest) >= VERIFIED_SCORE) {
    // Upside-down faces all look alike to the model, so only two upright ones may verify.
    if (face.turn !== 0) return doubtful("turned_selfie");
    if (score < VERIFIED_SCORE) return doubtful("unclear_id");
    if (isSamePicture(face.thumbnail, portrait.thumbnail)) return doubtful("same_picture");
  }
  return { outcome: "scored", score };
}
