/** The width and height of a face's greyscale thumbnail. */
export const THUMBNAIL_PIXELS = 48;

/** How far from a thumbnail's middle it is compared, which leaves out hair and background. */
const REACH = 12;
/** Tuned on labelled photos. Two pictures of one person seldom line up this well. */
const SAME_PICTURE_CORRELATION = 0.94;
/** In pixels, from coarse to fine. */
const NUDGES = [4, 3, 2, 1.5, 1, 0.75, 0.375];
const LEFT_AND_RIGHT = [-1, 1];

interface HalfFace {
  thumbnail: Uint8Array;
  side: number;
}

/** In pixels. `zoom` and `tilt` are how far they move the edge of what is compared. */
interface Pose {
  x: number;
  y: number;
  zoom: number;
  tilt: number;
}
const AS_FOUND: Pose = { x: 0, y: 0, zoom: 0, tilt: 0 };

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const blend = (from: number, to: number, along: number): number => from + (to - from) * along;

function greyAt(thumbnail: Uint8Array, x: number, y: number): number {
  const inRow = (row: number): number => {
    const index = row * THUMBNAIL_PIXELS + Math.floor(x);
    return blend(thumbnail[index] ?? 0, thumbnail[index + 1] ?? 0, x % 1);
  };
  return blend(inRow(Math.floor(y)), inRow(Math.floor(y) + 1), y % 1);
}

/** The greys of half a face in a pose, with brightness and contrast evened out. */
function greysOf({ thumbnail, side }: HalfFace, pose: Pose): number[] {
  const scale = 1 + pose.zoom / REACH;
  const slope = pose.tilt / REACH;
  const greys: number[] = [];
  for (let down = -REACH; down <= REACH; down++) {
    for (let across = 0; across <= REACH; across++) {
      const x = THUMBNAIL_PIXELS / 2 + pose.x + side * across * scale - down * slope;
      const y = THUMBNAIL_PIXELS / 2 + pose.y + side * across * slope + down * scale;
      greys.push(greyAt(thumbnail, x, y));
    }
  }
  const mean = sum(greys) / greys.length;
  const spread = Math.hypot(...greys.map((grey) => grey - mean));
  return greys.map((grey) => (grey - mean) / spread);
}

function posesAround(pose: Pose, nudge: number): Pose[] {
  const near = (value: number): number[] => [value - nudge, value, value + nudge];
  return near(pose.x).flatMap((x) =>
    near(pose.y).flatMap((y) =>
      near(pose.zoom).flatMap((zoom) => near(pose.tilt).map((tilt) => ({ x, y, zoom, tilt }))),
    ),
  );
}

/** Nudges one half-face over the other, to where they are most alike. */
function linesUp(still: HalfFace, moved: HalfFace): boolean {
  const target = greysOf(still, AS_FOUND);
  let best = { pose: AS_FOUND, correlation: -1 };
  for (const nudge of NUDGES) {
    for (const pose of posesAround(best.pose, nudge)) {
      const correlation = sum(greysOf(moved, pose).map((grey, at) => grey * (target[at] ?? 0)));
      if (correlation > best.correlation) best = { pose, correlation };
    }
  }
  return best.correlation >= SAME_PICTURE_CORRELATION;
}

function halvesOf(thumbnail: Uint8Array): HalfFace[] {
  return LEFT_AND_RIGHT.map((side) => ({ thumbnail, side }));
}

/**
 * To the face model, a faded or tilted copy passes for a second picture, so this looks at pixels.
 * Each half is tried against both of the other's, which also finds a mirrored or cut-off copy.
 */
export function isSamePicture(one: Uint8Array, other: Uint8Array): boolean {
  return halvesOf(one).some((still) => halvesOf(other).some((moved) => linesUp(still, moved)));
}
