import {
  button,
  folds,
  lining,
  overlay,
  pair,
  panel,
  seam,
  shade,
  sheen,
  symmetric,
  times,
} from "../cloth";

export const SLEEVES = pair(
  panel(
    "M104,146 C126,152 134,200 140,270 C147,340 146,410 141,478 Q120,486 98,478 C98,400 92,300 90,230Z",
    sheen([120, 160, 128, 470, 14, 16]),
    shade([102, 190, 104, 520, 0, 22]),
    folds([100, 330, 136, 270, -10, 9], [102, 356, 134, 326, -6, 7], [112, 360, 126, 476, 4, 8]),
    times(3, (i) => button(134, 444 + i * 9, 2.8)),
  ),
);

export const OPEN_NECK = `${lining("M-32,116 Q0,124 32,116 L50,350 L-50,350Z")}
  ${panel("M-30,110 Q0,116 30,110 L33,130 Q0,136 -33,130Z")}
  <rect x="-13" y="146" width="26" height="13" rx="1" fill="#efe6d6"/><path d="M-8,152.5h16" stroke="#8a7660"/>`;

export const WHITE_SHIRT = `<path d="M-32,112H32L44,350H-44Z" fill="#f7f6f4"/><path d="M-25,106Q0,101 25,106L0,140Z" fill="#cfccce"/>
  <path d="${symmetric("M0,138 Q18,124 25,105 L33,116 L24,164 Z")}" fill="#fff" stroke="#bdb9bc" stroke-width=".8"/>`;

export const NOTCH_LAPELS = pair(
  overlay("M27,109 L39,117 L60,168 L46,178 L30,160Z") +
    overlay(
      "M30,158 L46,176 L66,180 C56,240 26,300 -1,342 C14,280 28,220 30,158Z",
      sheen([46, 176, 6, 330, 10, 16]),
      seam("M62,183 C52,240 24,298 2,335"),
    ),
);

export const JACKET_FRONTS =
  pair(
    overlay(
      "M30,114 C56,130 88,138 110,148 C108,200 102,230 100,260 C92,320 94,360 106,486 C70,500 36,504 22,484 C8,450 -2,400 -2,342 C16,280 28,200 30,114Z",
      sheen([72, 150, 60, 330, 10, 28]),
      folds([96, 240, 70, 396, -6, 10], [84, 420, 90, 500, 0, 9]),
      shade([108, 150, 102, 480, -20, 14]),
      seam("M60,270 Q56,340 58,398"),
    ) + overlay("M44,400 L94,396 L96,416 Q70,422 46,420Z"),
  ) +
  overlay("M54,238 L90,234 L90,244 L54,248Z") +
  button(2, 346) +
  button(3, 394);

export const TROUSERS = pair(
  panel(
    "M0,400 L88,400 C92,520 78,640 72,752 Q44,758 16,752 L0,520Z",
    folds([46, 440, 44, 900, 0, 9], [16, 690, 74, 668, -6, 5]),
    shade([-10, 500, 110, 494, -10, 26]),
    seam("M46,500 L44,754 M16,738 Q44,744 72,738"),
  ),
);
