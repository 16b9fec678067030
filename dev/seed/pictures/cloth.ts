import { createHash } from "node:crypto";

/**
 * The brushes that garments are drawn with, on a 600 × 800 page whose centre line is x = 0.
 * They name the classes that fabric.ts colours, so one drawing serves every fabric.
 */

export interface Drawing {
  svg: string;
  /** The top and the height of the part of the page that shows the whole garment. */
  frame: [top: number, height: number];
  closeUp: [x: number, y: number];
}

type Stroke = [x1: number, y1: number, x2: number, y2: number, bend: number, width: number];

/** Faint layers, each narrower than the last, look like a blur and cost far less. */
export const LAYERS = [1, 0.86, 0.72, 0.58, 0.45, 0.32, 0.2];

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

/** An irregular number from -1 to 1, always the same for the same seed. */
export const wobble = (seed: number): number => Math.sin(seed * seed * 12.9898 + seed * 78.233);

/** Completes the right half of a path, whose points are written "x,y". */
export const symmetric = (half: string): string =>
  half + half.replace(/(-?[\d.]+),/g, (_, x: string) => `${-Number(x)},`);

export const pair = (svg: string): string => `${svg}<g transform="scale(-1,1)">${svg}</g>`;

function smudge(tone: string, [x1, y1, x2, y2, bend, width]: Stroke): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const beside = (offset: number): string =>
    `${(x1 + x2) / 2 + ((y2 - y1) / length) * offset},${(y1 + y2) / 2 - ((x2 - x1) / length) * offset}`;
  return LAYERS.map(
    (layer) =>
      `<path class="${tone}" d="M${x1},${y1}Q${beside(bend + width * layer)} ${x2},${y2}Q${beside(bend - width * layer)} ${x1},${y1}"/>`,
  ).join("");
}

export const sheen = (...strokes: Stroke[]): string =>
  strokes.map((stroke) => smudge("light", stroke)).join("");

export const shade = (...strokes: Stroke[]): string =>
  strokes.map((stroke) => smudge("shade", stroke)).join("");

/** A fold is a valley with a lit ridge beside it. */
export const folds = (...strokes: Stroke[]): string =>
  strokes
    .map(
      ([x1, y1, x2, y2, bend, width]) =>
        sheen([x1, y1, x2, y2, bend - width * 1.4, width]) + shade([x1, y1, x2, y2, bend, width]),
    )
    .join("");

export const seam = (path: string): string =>
  `<path class="glint" transform="translate(-.8,.8)" d="${path}"/><path class="seam" d="${path}"/>`;

export const strap = (path: string, width = 2.6): string =>
  `<path class="strap" stroke-width="${width}" d="${path}"/>`;

export const lining = (path: string): string => `<path class="lining" d="${path}"/>`;

export const button = (x: number, y: number, radius = 5.5, fill = "#2b211d"): string =>
  `<circle cx="${x + 0.7}" cy="${y + 1.2}" r="${radius}" fill-opacity=".25"/><circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>
   <circle cx="${x}" cy="${y}" r="${radius * 0.62}" fill="none" stroke="#fff" stroke-opacity=".3" stroke-width=".8"/>`;

/** One cut piece of fabric, rounded by the light, with its details kept inside its edge. */
export function panel(outline: string, ...details: string[]): string {
  const id = `p${createHash("sha1").update(outline).digest("hex")}`;
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><path class="cloth" d="${outline}"/>
    <g clip-path="url(#${id})"><path fill="url(#round)" d="${outline}"/>${details.join("")}</g>
    <path class="edge" d="${outline}"/>`;
}

/** A piece that lies over another and casts a small shadow on it. */
export const overlay = (outline: string, ...details: string[]): string =>
  times(
    3,
    (i) =>
      `<path fill-opacity=".07" transform="translate(${i * 0.6},${1 + i * 1.4})" d="${outline}"/>`,
  ) + panel(outline, ...details);
