import { folds, overlay, pair, panel, seam, shade, sheen, strap, symmetric } from "../cloth";

export const BUST =
  sheen([-34, 176, -28, 240, -8, 26], [28, 180, 26, 232, 4, 16]) +
  pair(shade([20, 270, 78, 196, 4, 16]));

export const THIN_STRAPS = pair(strap("M42,178 L47,123"));

export const WAISTBAND = overlay(
  "M-45,281 Q0,288 45,281 L47,296 Q0,304 -47,296Z",
  folds([-46, 288, 46, 289, -8, 4]),
);

export const SWEETHEART_BODICE = panel(
  symmetric("M0,196 C12,170 46,164 61,186 C68,216 48,256 44,292 L0,294"),
  BUST,
  sheen([-16, 226, -12, 300, 0, 14]),
  seam(symmetric("M36,173 C38,210 26,250 21,292 M0,196 C6,232 46,236 62,210")),
);

export function bow(x: number, y: number, scale = 1): string {
  const tail = overlay(
    "M0,0 C14,20 24,50 28,84 L18,78 L11,90 C10,56 6,28 -2,4Z",
    folds([2, 4, 18, 80, 6, 4]),
  );
  const loop = overlay(
    "M0,0 C12,-14 30,-22 35,-14 C38,-4 38,6 33,13 C22,15 10,8 0,3Z",
    folds([2, 1, 32, -6, 0, 6]),
  );
  const knot = overlay("M-6,-6 Q0,-9 6,-6 Q8,1 6,8 Q0,11 -6,8 Q-8,1 -6,-6Z");
  return `<g transform="translate(${x},${y}) rotate(-6) scale(${scale})">${pair(tail + loop)}${knot}</g>`;
}

/** Two fronts that cross into a V. */
export const WRAP_BODICE = pair(
  overlay(
    "M30,113 L64,128 C60,156 58,176 63,200 C63,232 48,258 44,292 L-40,292 C-10,240 22,180 30,113Z",
    sheen([36, 170, 30, 244, 8, 22]),
    folds([44, 130, -26, 290, 26, 6], [58, 200, -16, 290, 16, 7], [54, 240, 0, 292, 6, 5]),
    seam("M34,116 C26,182 -6,242 -35,292"),
  ),
);
