import { THUMBNAIL_PIXELS } from "../../src/services/faces/isSamePicture";
import { judgeFaces, scoreForDistance } from "../../src/services/faces/judgeFaces";

/** `shade` gives each point a value from -1 to 1, with 0, 0 in the middle. */
function aThumbnail(shade) {
  const middle = THUMBNAIL_PIXELS / 2;
  return Uint8Array.from({ length: THUMBNAIL_PIXELS ** 2 }, (_, at) => {
    const [x, y] = [at % THUMBNAIL_PIXELS, Math.floor(at / THUMBNAIL_PIXELS)];
    return 128 + 127 * shade(x - middle, y - middle);
  });
}
const ripples = (x, y) => Math.sin(Math.hypot(x - 4, y + 3) / 3) * Math.cos(x / 7 + y / 9);
const checks = (x, y) => Math.sin(x / 2) * Math.sin(y / 2);

/** A face is `place` away from the selfie's. Every descriptor has the same length. */
function aFace(place, overrides = {}) {
  const angle = 2 * Math.asin(place / 2);
  const descriptor = [Math.cos(angle), Math.sin(angle)];
  const thumbnail = aThumbnail(place === 0 ? ripples : checks);
  return { descriptor, thumbnail, confidence: 0.9, width: 300, turn: 0, ...overrides };
}
const aSelfie = (...others) => [aFace(0), ...others];
const anUpsideDownSelfie = () => [aFace(1.5, { confidence: 0.6 }), aFace(0, { turn: 180 })];
const heldFor = (doubt) => ({ outcome: "scored", score: 0.84, doubt });
const MATCH = { outcome: "scored", score: 0.9 };

test.each([
  [0, 1],
  [0.45, 0.85],
  [0.525, 0.725],
  [0.6, 0.6],
  [1, 0],
  [1.3, 0],
])("a distance of %d scores %d", (distance, score) => {
  expect(scoreForDistance(distance)).toBe(score);
});

test("two close, upright faces match", () => {
  expect(judgeFaces(aSelfie(), [aFace(0.3)])).toEqual(MATCH);
});

test("a selfie with no face is named", () => {
  const comparison = judgeFaces([], [aFace(0.3)]);

  expect(comparison).toEqual({ outcome: "no_face", photo: "selfie" });
});

test("an ID with no face is named", () => {
  expect(judgeFaces(aSelfie(), [])).toEqual({ outcome: "no_face", photo: "idPhoto" });
});

test("a selfie with a friend in it isn't scored", () => {
  const comparison = judgeFaces(aSelfie(aFace(0.8)), [aFace(0.3)]);

  expect(comparison).toEqual({ outcome: "several_faces", photo: "selfie" });
});

test("two people's IDs in one photo aren't scored", () => {
  const comparison = judgeFaces(aSelfie(), [aFace(0.3), aFace(1)]);

  expect(comparison).toEqual({ outcome: "several_faces", photo: "idPhoto" });
});

test("a passer-by far behind the student is ignored", () => {
  const passerBy = aFace(0.8, { width: 60, confidence: 0.99 });

  expect(judgeFaces(aSelfie(passerBy), [aFace(0.3)])).toEqual(MATCH);
});

test("a card that prints its portrait twice shows one person", () => {
  expect(judgeFaces(aSelfie(), [aFace(0.3), aFace(0.4, { confidence: 0.6 })])).toEqual(MATCH);
});

test("a sideways card matches", () => {
  expect(judgeFaces(aSelfie(), [aFace(0.3, { turn: 90 })])).toEqual(MATCH);
});

test("one picture sent twice is held for a moderator", () => {
  expect(judgeFaces(aSelfie(), [aFace(0.1)])).toEqual(heldFor("same_picture"));
});

test.each([
  ["faded", (x, y) => 0.3 + ripples(x, y) / 2],
  ["cropped closer", (x, y) => ripples(0.9 * x + 2, 0.9 * y - 1)],
  ["tilted", (x, y) => ripples(x + y / 8, y - x / 8)],
  ["mirrored", (x, y) => ripples(-x, y)],
  ["cut off at one side", (x, y) => (x < -3 ? 1 : ripples(x, y))],
])("a copy of the selfie that is %s is held for a moderator", (_, copy) => {
  const portrait = aFace(0.3, { thumbnail: aThumbnail(copy) });

  expect(judgeFaces(aSelfie(), [portrait])).toEqual(heldFor("same_picture"));
});

test("a selfie that is clearer when turned is held for a moderator", () => {
  const comparison = judgeFaces(anUpsideDownSelfie(), [aFace(0.3)]);

  expect(comparison).toEqual(heldFor("turned_selfie"));
});

test("a confident but faint upside-down reading doesn't outrank the upright face", () => {
  const faint = aFace(0, { descriptor: [0, 0.8], confidence: 0.99, turn: 180 });

  expect(judgeFaces(aSelfie(faint), [aFace(0.3)])).toEqual(MATCH);
});

test("a match with any but the ID's clearest face is held for a moderator", () => {
  const idFaces = [aFace(0.3, { turn: 180, confidence: 0.6 }), aFace(0.8)];

  expect(judgeFaces(aSelfie(), idFaces)).toEqual(heldFor("unclear_id"));
});

test("a doubt never raises a stranger's score", () => {
  const comparison = judgeFaces(anUpsideDownSelfie(), [aFace(0.8)]);

  expect(comparison).toEqual({ outcome: "scored", score: 0.3 });
});
