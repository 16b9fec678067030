import {
  folds,
  lining,
  overlay,
  pair,
  panel,
  seam,
  shade,
  sheen,
  strap,
  symmetric,
  times,
  type Drawing,
} from "../cloth";
import { DRESS_FORM, shadow } from "../props";
import { skirt } from "../skirt";
import { BUST, SWEETHEART_BODICE, THIN_STRAPS, WAISTBAND, bow } from "./dressParts";

export const slip: Drawing = {
  frame: [10, 780],
  closeUp: [0, 240],
  svg:
    DRESS_FORM +
    THIN_STRAPS +
    lining("M-96,690 Q0,722 100,690 Z") +
    panel(
      "M-43,170 Q0,212 43,170 C52,182 63,190 63,208 C61,240 47,262 47,292 C50,325 72,350 72,400 C72,480 66,540 106,690 C96,706 76,706 64,698 C52,716 22,716 10,704 C-6,718 -38,714 -48,701 C-64,710 -94,704 -102,688 C-66,550 -72,480 -72,400 C-72,350 -50,325 -47,292 C-47,262 -61,240 -63,208 C-63,190 -52,182 -43,170Z",
      BUST,
      sheen(
        [-36, 300, -52, 560, -22, 34],
        [-40, 320, -50, 470, -18, 12],
        [36, 330, 44, 500, 18, 16],
        [-56, 520, -84, 740, 6, 20],
        [-14, 470, -22, 780, 0, 26],
        [30, 500, 42, 780, 0, 20],
      ),
      folds(
        [48, 280, -60, 372, -14, 9],
        [54, 312, -66, 440, -22, 13],
        [68, 372, -50, 560, -26, 15],
        [-46, 268, 40, 296, -8, 5],
      ),
      shade(
        [-30, 480, -58, 860, 0, 20],
        [6, 470, 12, 880, 0, 22],
        [44, 470, 78, 860, -4, 20],
        [8, 560, 11, 820, 0, 7],
        [-38, 570, -54, 800, 0, 6],
        [62, 200, 70, 520, -36, 22],
      ),
    ) +
    overlay(
      "M-43,170 Q0,206 43,170 C46,212 22,244 0,246 C-22,244 -46,212 -43,170Z",
      folds(
        [-43, 172, 43, 172, -46, 9],
        [-44, 176, 44, 176, -76, 12],
        [-43, 186, 43, 186, -98, 10],
      ),
    ),
};

export const ballGown: Drawing = {
  frame: [10, 790],
  closeUp: [0, 270],
  svg:
    DRESS_FORM +
    shadow(14, 748, 290, 40) +
    skirt({ top: 290, hem: 754, widths: [44, 150, 236], flutes: 11 }) +
    SWEETHEART_BODICE +
    WAISTBAND +
    bow(0, 290),
};

export const oneShoulder: Drawing = {
  frame: [10, 790],
  closeUp: [0, 240],
  svg:
    DRESS_FORM +
    skirt({ top: 290, hem: 752, widths: [44, 84, 128], flutes: 8 }) +
    overlay(
      "M-45,292 L45,292 C40,380 0,470 -88,520 C-82,420 -76,350 -45,292Z",
      times(5, (i) => folds([44, 292, -92, 350 + i * 40, -20 - i * 7, 10])),
    ) +
    panel(
      "M-62,126 L-38,116 C-14,156 30,178 61,184 C68,216 48,256 44,292 L-44,292 C-48,256 -68,220 -62,190 C-54,170 -54,146 -62,126Z",
      BUST,
      times(6, (i) => folds([-48 - i, 122, 66 - i * 12, 200 + i * 22, -20, 7])),
    ) +
    WAISTBAND +
    bow(-50, 124),
};

export const mermaid: Drawing = {
  frame: [10, 790],
  closeUp: [0, 240],
  svg:
    DRESS_FORM +
    skirt({ top: 530, hem: 756, widths: [54, 58, 168], flutes: 9 }) +
    overlay(
      symmetric(
        "M0,190 L61,180 C68,216 47,256 44,290 C48,325 71,350 71,396 C71,450 57,500 55,540 Q30,556 0,558",
      ),
      BUST,
      sheen([-30, 290, -30, 550, -30, 30], [-36, 330, -38, 470, -18, 10]),
      shade([50, 260, 50, 560, 20, 22]),
      times(7, (i) => folds([-62, 268 + i * 24, 70, 290 + i * 27, -18, 6])),
      seam(symmetric("M32,206 C28,250 20,270 21,292 C36,370 36,440 26,554")),
    ) +
    pair(
      overlay(
        "M-4,190 C24,172 52,166 73,148 Q84,162 81,182 C56,204 24,212 -4,214Z",
        folds([0, 196, 78, 156, -6, 6], [0, 204, 82, 170, -10, 6]),
      ),
    ) +
    overlay("M-7,186 Q0,183 7,186 Q10,200 7,216 Q0,219 -7,216 Q-10,200 -7,186Z"),
};

export const halter: Drawing = {
  frame: [10, 790],
  closeUp: [0, 240],
  svg:
    DRESS_FORM +
    skirt({ top: 290, hem: 738, widths: [44, 82, 150], flutes: 24, looseness: 0.08 }) +
    strap("M-20,104 Q0,114 20,104", 7) +
    pair(
      overlay(
        "M12,108 L23,104 C32,146 52,176 63,200 C63,232 48,258 44,290 L-3,290 C2,230 10,170 12,108Z",
        sheen([30, 160, 30, 260, 14, 22]),
        times(5, (i) => folds([15 + i * 2, 110, 4 + i * 9, 290, i * 10, 4])),
      ),
    ) +
    WAISTBAND,
};

export const tieredMaxi: Drawing = {
  frame: [10, 790],
  closeUp: [0, 260],
  svg:
    DRESS_FORM +
    THIN_STRAPS +
    skirt({ top: 560, hem: 738, widths: [116, 140, 170], flutes: 17 }) +
    skirt({ top: 416, hem: 584, widths: [84, 106, 130], flutes: 14 }) +
    skirt({ top: 290, hem: 436, widths: [44, 74, 95], flutes: 10 }) +
    SWEETHEART_BODICE +
    WAISTBAND +
    pair(bow(47, 124, 0.5)),
};
