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
import {
  JACKET_FRONTS,
  NOTCH_LAPELS,
  OPEN_NECK,
  SLEEVES,
  TROUSERS,
  WHITE_SHIRT,
} from "./tailoringParts";

const POCKET_SQUARE = `<path d="M58,237L66,224L73,231L80,222L87,234Z" fill="#fbfaf7"/>`;
const TIE = `<path d="M-5,154H5L15,320L0,345L-15,320Z" fill="#7a2238"/><path d="M-9,138H9L5,156H-5Z" fill="#5f182b"/>
  ${times(9, (i) => `<path d="M${-6 - i},${176 + i * 17}l${12 + i * 2},-9" stroke="#e8c9a8" stroke-opacity=".6"/>`)}`;
const BOW_TIE = `<path d="${symmetric("M0,139 L22,129 Q26,142 22,155 L0,146")}" fill="#17151a"/><rect x="-4.5" y="136" width="9" height="13" rx="3" fill="#34313a"/>`;

export const suit: Drawing = {
  frame: [20, 770],
  closeUp: [10, 230],
  svg:
    HANGER + TROUSERS + SLEEVES + WHITE_SHIRT + TIE + JACKET_FRONTS + POCKET_SQUARE + NOTCH_LAPELS,
};

export const tuxedo: Drawing = {
  frame: [30, 600],
  closeUp: [10, 230],
  svg:
    HANGER +
    TROUSERS +
    SLEEVES +
    WHITE_SHIRT +
    times(5, (i) => button(0, 180 + i * 28, 2.4)) +
    JACKET_FRONTS +
    POCKET_SQUARE +
    pair(`<path d="M27,108C52,124 64,170 58,215C50,265 22,312 -1,342C16,280 32,200 27,108Z" fill="#0e0d11"/>
      ${times(5, (i) => `<path d="M36,126Q${66 - i * 3},200 12,316Q${40 + i * 2},210 36,126" fill="#fff" fill-opacity=".05"/>`)}`) +
    BOW_TIE,
};

export const blazer: Drawing = {
  frame: [30, 530],
  closeUp: [20, 260],
  svg:
    HANGER +
    SLEEVES +
    OPEN_NECK +
    `<path class="lining" d="M-40,340H40V482H-40Z"/>` +
    JACKET_FRONTS +
    NOTCH_LAPELS,
};

export const shirt: Drawing = {
  frame: [30, 540],
  closeUp: [14, 220],
  svg:
    HANGER +
    SLEEVES +
    pair(
      overlay("M98,446 Q120,452 144,446 L142,482 Q120,488 98,482Z", button(130, 466, 3, "#f6f1e8")),
    ) +
    OPEN_NECK +
    overlay(
      symmetric(
        "M0,146 L28,114 C56,130 88,138 108,148 C106,210 98,260 97,330 L100,470 C80,506 40,518 0,518",
      ),
      folds(
        [-70, 190, -60, 540, 10, 16],
        [60, 280, 70, 540, -10, 14],
        [-30, 300, -36, 540, 4, 9],
        [100, 230, 40, 400, 8, 8],
      ),
      seam(symmetric("M8,150 L8,518 M36,140 L106,160")),
      seam("M36,218 L80,218 L80,262 L58,272 L36,262Z M36,227 L80,227"),
      times(7, (i) => button(0, 168 + i * 50, 3.4, "#f6f1e8")),
    ) +
    pair(
      overlay("M0,146 Q20,130 26,106 L36,114 Q44,144 34,178Z", sheen([30, 116, 24, 168, 0, 14])),
    ),
};

export const waistcoat: Drawing = {
  frame: [36, 470],
  closeUp: [10, 300],
  svg:
    HANGER +
    OPEN_NECK +
    pair(
      overlay(
        "M30,113 L72,133 C66,190 74,232 98,250 C90,310 90,360 96,414 L34,456 L-2,414 L-2,270 C16,220 28,170 30,113Z",
        sheen([52, 150, 44, 420, 4, 30]),
        folds([4, 330, 90, 310, -8, 5]),
        seam("M54,270 L52,440 M34,118 C32,172 20,222 3,270"),
      ) + overlay("M36,356 L80,350 L81,360 L37,366Z"),
    ) +
    times(5, (i) => button(0, 280 + i * 31, 4.6)),
};
