import type { Colour } from "@outlend/shared/rules/lists";
import { backdrop } from "./backdrops";
import { fabricPaints, type Fabric } from "./fabric";
import * as accessories from "./garments/accessories";
import * as coats from "./garments/coats";
import * as dresses from "./garments/dresses";
import * as gowns from "./garments/gowns";
import * as tailoring from "./garments/tailoring";
import { propPaints } from "./props";

const GARMENTS = { ...gowns, ...dresses, ...tailoring, ...coats, ...accessories };
export type Garment = keyof typeof GARMENTS;
export const GARMENT_NAMES = Object.keys(GARMENTS) as Garment[];

export interface Look {
  garment: Garment;
  colour: Colour;
  fabric: Fabric;
}

const CLOSE_UP_HEIGHT = 290;
/** These are shown on a dark form in a deep room. */
const PALE_COLOURS: Colour[] = ["white", "cream", "beige", "silver", "multi", "yellow", "gold"];

/** Two 3:4 SVG pictures of a garment: the whole of it, and a close-up. */
export function illustrate({ garment, colour, fabric }: Look, backdropNumber: number): string[] {
  const { svg, frame, closeUp } = GARMENTS[garment];
  const isPale = PALE_COLOURS.includes(colour);
  const view = (centre: number, top: number, height: number): string =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960" viewBox="${centre - height * 0.375} ${top} ${height * 0.75} ${height}">
      <defs>${fabricPaints(colour, fabric)}${propPaints(isPale)}</defs>${backdrop(backdropNumber, isPale)}${svg}
    </svg>`;
  return [view(0, ...frame), view(closeUp[0], closeUp[1] - CLOSE_UP_HEIGHT / 2, CLOSE_UP_HEIGHT)];
}
