import {
  button,
  folds,
  overlay,
  pair,
  seam,
  sheen,
  symmetric,
  times,
  type Drawing,
} from "../cloth";
import { HANGER } from "../props";
import { skirt } from "../skirt";
import { OPEN_NECK, SLEEVES } from "./tailoringParts";

const STEEL = "#cfd2d6";

const WIDE_LAPELS = pair(
  overlay("M27,107 L42,114 L78,160 L52,172 L29,150Z", sheen([34, 116, 60, 168, 0, 12])) +
    overlay(
      "M29,150 L50,172 L86,182 L-2,272 C14,230 27,190 29,150Z",
      sheen([56, 176, 6, 260, 0, 18]),
      seam("M78,185 L6,259"),
    ),
);
const EPAULETTES = pair(overlay("M58,125 L106,142 L103,152 L55,135Z") + button(64, 133, 2.6));

const coatBody = (hem: number): string =>
  overlay(
    symmetric(
      `M0,266 C16,220 28,180 30,114 C56,130 88,138 110,148 C108,220 96,290 90,${hem} L0,${hem + 4}`,
    ),
    pair(
      sheen([76, 170, 56, hem, 6, 24]) + folds([92, 230, 60, hem, 4, 8], [50, 280, 40, hem, 0, 5]),
    ),
  );

const zip = (path: string): string =>
  `<path d="${path}" fill="none" stroke="#111" stroke-opacity=".6" stroke-width="6"/><path d="${path}" fill="none" stroke="${STEEL}" stroke-width="3.4" stroke-dasharray="1.4 1"/>`;

const belt = (y: number, metal: string): string =>
  overlay(
    `M-92,${y} Q0,${y + 8} 92,${y} v22 Q0,${y + 30} -92,${y + 22}Z`,
    folds([-90, y + 10, 90, y + 12, -8, 5]),
  ) +
  `<path d="M-14,${y + 1}h28v28h-28zM-2,${y + 15}h18" fill="none" stroke="${metal}" stroke-width="3.5" stroke-linejoin="round"/>`;

export const trench: Drawing = {
  frame: [24, 740],
  closeUp: [10, 260],
  svg:
    HANGER +
    SLEEVES +
    OPEN_NECK +
    skirt({ top: 356, hem: 706, widths: [88, 102, 134], flutes: 6 }) +
    coatBody(356) +
    seam("M46,230 L46,356 L54,708") +
    EPAULETTES +
    WIDE_LAPELS +
    pair(
      times(4, (i) => button(32, 268 + i * 50 + (i > 1 ? 40 : 0))) +
        overlay("M68,420 L78,417 L92,478 L82,481Z"),
    ) +
    belt(344, "#4a3220"),
};

export const bikerJacket: Drawing = {
  frame: [30, 510],
  closeUp: [10, 250],
  svg:
    HANGER +
    SLEEVES +
    OPEN_NECK +
    coatBody(420) +
    zip("M-40,226 L22,410") +
    pair(zip("M58,320 L72,380")) +
    zip("M40,272 L82,254") +
    EPAULETTES +
    WIDE_LAPELS +
    pair(button(70, 186, 3.4, STEEL) + button(66, 158, 3.4, STEEL)) +
    belt(406, STEEL),
};
