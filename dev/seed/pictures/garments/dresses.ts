import {
  button,
  folds,
  overlay,
  pair,
  panel,
  seam,
  shade,
  sheen,
  strap,
  symmetric,
  times,
  wobble,
  type Drawing,
} from "../cloth";
import { DRESS_FORM } from "../props";
import { skirt } from "../skirt";
import { BUST, SWEETHEART_BODICE, THIN_STRAPS, WAISTBAND, WRAP_BODICE, bow } from "./dressParts";

export const wrap: Drawing = {
  frame: [20, 760],
  closeUp: [0, 250],
  svg:
    DRESS_FORM +
    skirt({ top: 290, hem: 650, widths: [44, 84, 132], flutes: 8 }) +
    overlay(
      "M-45,292 L42,292 C52,420 20,560 -60,632 Q-96,650 -131,634 C-108,490 -84,350 -45,292Z",
      folds(
        [34, 296, -112, 660, -34, 18],
        [38, 296, -72, 660, 6, 18],
        [30, 296, -88, 440, -10, 10],
      ),
      seam("M37,296 C47,420 16,556 -62,627"),
    ) +
    pair(
      panel(
        "M60,126 C86,132 100,176 112,216 Q102,228 92,222 Q80,234 60,218Z",
        folds([68, 134, 96, 250, 4, 8], [64, 140, 76, 250, 2, 7]),
      ),
    ) +
    WRAP_BODICE +
    WAISTBAND +
    bow(36, 292, 0.9),
};

export const puffMidi: Drawing = {
  frame: [20, 760],
  closeUp: [20, 230],
  svg:
    DRESS_FORM +
    skirt({ top: 290, hem: 640, widths: [44, 100, 156], flutes: 12 }) +
    panel(
      symmetric("M0,180 Q24,180 40,175 L43,120 L62,127 L63,204 C63,232 48,258 44,292 L0,294"),
      BUST,
      seam(symmetric("M40,176 C36,215 26,250 22,292")),
      times(6, (i) => button(0, 192 + i * 16, 2.8, "#f6efe2")),
    ) +
    pair(
      panel("M66,212 L106,204 L107,219 Q88,229 68,226Z") +
        overlay(
          "M52,122 C74,102 112,120 122,160 C130,190 116,208 104,211 Q84,220 66,215 C58,190 58,150 52,122Z",
          sheen([82, 118, 96, 200, 18, 22]),
          times(4, (i) => folds([56 + i * 5, 120, 70 + i * 11, 216, 6 + i * 15, 6])),
        ),
    ) +
    WAISTBAND,
};

export const mini: Drawing = {
  frame: [30, 540],
  closeUp: [0, 250],
  svg:
    DRESS_FORM +
    THIN_STRAPS +
    panel(
      symmetric(
        "M0,186 Q26,186 42,172 Q54,184 62,188 C68,216 48,256 45,290 C48,325 71,350 72,400 Q72,450 66,496 Q34,508 0,508",
      ),
      BUST,
      sheen([-24, 270, -34, 510, -22, 32]),
      shade([54, 230, 62, 520, 0, 22]),
      times(13, (i) =>
        folds([-74, 250 + i * 19 + wobble(i) * 10, 74, 246 + i * 19 - wobble(i) * 12, -20, 6]),
      ),
      seam("M-66,490 Q0,513 66,490"),
    ),
};

export const skater: Drawing = {
  frame: [30, 560],
  closeUp: [0, 260],
  svg:
    DRESS_FORM +
    skirt({ top: 310, hem: 516, widths: [44, 100, 156], flutes: 15 }) +
    skirt({ top: 290, hem: 478, widths: [44, 104, 152], flutes: 9 }) +
    SWEETHEART_BODICE +
    WAISTBAND,
};

export const jumpsuit: Drawing = {
  frame: [10, 780],
  closeUp: [0, 260],
  svg:
    DRESS_FORM +
    pair(
      panel(
        "M0,290 L45,290 C56,325 73,350 76,410 L104,728 Q56,744 0,733 L0,430Z",
        folds([22, 296, 44, 860, 4, 16], [34, 296, 92, 840, 14, 14], [2, 428, 50, 404, -8, 5]),
        shade([2, 410, 4, 900, 0, 20]),
        seam("M42,300 Q46,340 66,358"),
      ),
    ) +
    WRAP_BODICE +
    WAISTBAND +
    `<rect x="-10" y="282" width="20" height="21" rx="5" fill="none" stroke="url(#brass)" stroke-width="3.5"/>`,
};

export const corset: Drawing = {
  frame: [34, 400],
  closeUp: [0, 250],
  svg:
    DRESS_FORM +
    pair(strap("M48,178 L51,126", 8)) +
    overlay(
      symmetric(
        "M0,196 C12,172 46,164 61,186 C68,216 47,256 44,288 Q47,304 53,318 C30,320 14,334 0,348",
      ),
      BUST,
      times(3, (i) => pair(folds([16 + i * 17, 226, 12 + i * 15, 340 - i * 8, -i * 7, 4]))),
      seam(
        symmetric(
          "M0,196 C4,236 48,240 63,208 M0,201 C4,240 48,244 62,214 M35,173 Q38,200 32,229 M17,228 L12,334 M21,230 L16,331 M40,231 Q26,285 34,321 M44,229 Q30,285 38,320 M52,313 C30,315 14,329 0,342",
        ),
      ),
      times(9, (i) => button(0, 210 + i * 15, 2, "#d9b96a")),
    ),
};

export const pleatedSkirt: Drawing = {
  frame: [190, 590],
  closeUp: [0, 380],
  svg:
    DRESS_FORM +
    skirt({ top: 292, hem: 668, widths: [45, 88, 150], flutes: 22, looseness: 0 }) +
    WAISTBAND,
};
