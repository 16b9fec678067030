import { PENDING_SCORE, VERIFIED_SCORE, type MatchDoubt } from "@outlend/shared/rules/verification";
import type { FaceComparison } from "./faceMatcher";

export interface Face {
  /** The closer two of these are, the more alike the faces. */
  descriptor: number[];
  /** How sure the detector is that this is a face, from 0 to 1. */
  confidence: number;
  /** In pixels. */
  width: number;
  /** The degrees that the photo was turned by when this face was found. */
  turn: number;
}

export interface SelfieFaces {
  faces: Face[];
  /** False when turning the selfie shows a face more clearly. */
  upright: boolean;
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

/** Clearest first, leaving out passers-by and the small ghost portrait that many cards carry. */
function prominent(faces: Face[]): Face[] {
  const isDwarfed = (face: Face): boolean =>
    faces.some((other) => other.turn === face.turn && other.width > 2 * face.width);
  return faces.filter((face) => !isDwarfed(face)).toSorted((a, b) => b.confidence - a.confidence);
}

/** Decides what the faces found in a selfie and on an ID amount to. */
export function judgeFaces(selfie: SelfieFaces, idFaces: Face[]): FaceComparison {
  const [face, ...companions] = prominent(selfie.faces);
  if (!face) return { outcome: "no_face", photo: "selfie" };
  if (companions.length > 0) return { outcome: "several_faces", photo: "selfie" };

  const [portrait, ...others] = prominent(idFaces);
  if (!portrait) return { outcome: "no_face", photo: "idPhoto" };
  const isSomeoneElse = (other: Face): boolean =>
    other.turn === portrait.turn && distanceBetween(portrait, other) > SAME_PERSON_DISTANCE;
  if (others.some(isSomeoneElse)) return { outcome: "several_faces", photo: "idPhoto" };

  const closest = Math.min(...[portrait, ...others].map((other) => distanceBetween(face, other)));
  const score = scoreForDistance(closest);
  if (score < VERIFIED_SCORE) return { outcome: "scored", score };

  if (closest < SAME_PICTURE_DISTANCE) return doubtful("same_picture");
  // Upside-down faces all look alike to the model, so only two upright ones may verify.
  if (!selfie.upright) return doubtful("turned_selfie");
  const portraitScore = scoreForDistance(distanceBetween(face, portrait));
  if (portraitScore < VERIFIED_SCORE) return doubtful("unclear_id");
  return { outcome: "scored", score: portraitScore };
}

/** Held just under the mark, so that a moderator looks. */
function doubtful(doubt: MatchDoubt): FaceComparison {
  return { outcome: "scored", score: DOUBTFUL_SCORE, doubt };
}
