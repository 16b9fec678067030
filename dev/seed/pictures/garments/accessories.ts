import {
  button,
  folds,
  lining,
  overlay,
  panel,
  seam,
  shade,
  sheen,
  times,
  type Drawing,
} from "../cloth";
import { PLINTH, shadow } from "../props";

const pairOfShoes = (shoe: string): string =>
  `${PLINTH}<g transform="translate(26,-2) scale(.94)">${shoe}</g><g transform="translate(-14,16)">${shoe}</g>`;

export const heels: Drawing = {
  frame: [170, 560],
  closeUp: [-50, 480],
  svg: pairOfShoes(
    shadow(20, 572, 160, 12) +
      panel(
        "M-134,432 C-130,470 -116,490 -116,572 L-108,572 C-108,510 -102,480 -84,466Z",
        sheen([-124, 450, -112, 560, 4, 6]),
      ) +
      `<path d="M-118,378C-84,392 -30,470 72,520L30,545L-110,440Z" fill="#dcb994"/>
       <path d="M-90,464C-40,490 -20,566 36,571Q100,574 152,565" fill="none" stroke="#3a261c" stroke-width="4" stroke-linecap="round"/>` +
      panel(
        "M-118,376 C-136,396 -142,426 -128,444 C-104,456 -84,462 -64,484 C-34,520 -14,566 36,569 Q100,572 152,563 C150,550 106,540 72,518 C50,530 22,528 0,510 C-40,474 -70,416 -118,376Z",
        sheen([-122, 390, -40, 500, -6, 20], [30, 544, 140, 556, 8, 14], [60, 536, 126, 552, 4, 5]),
        shade([-60, 500, 150, 566, -60, 16]),
      ),
  ),
};

export const dressShoes: Drawing = {
  frame: [190, 560],
  closeUp: [40, 500],
  svg: pairOfShoes(
    shadow(6, 574, 180, 13) +
      `<path d="M-146,546H154Q160,556 152,562C90,578 20,572 -30,562L-72,560V573H-144Z" fill="#2c1c14"/>` +
      lining("M-140,466 Q-90,452 -40,450 L-50,492 L-120,490Z") +
      panel(
        "M-140,466 C-110,482 -70,484 -40,448 C-10,466 30,494 74,506 C120,512 152,522 153,548 C100,566 30,562 -30,553 L-145,549 C-154,520 -148,490 -140,466Z",
        sheen([70, 518, 148, 536, 10, 14], [84, 520, 136, 530, 5, 5], [-136, 500, 40, 520, 0, 22]),
        shade([-150, 546, 156, 548, -14, 18]),
        folds([44, 498, 50, 540, 6, 4]),
        seam(
          "M88,509 Q74,532 84,559 M93,510 Q79,532 89,559 M24,488 C-10,500 -40,520 -50,552 M-146,496 Q-104,506 -96,550 M-48,462 Q-20,486 10,494",
        ),
      ) +
      times(
        5,
        (i) =>
          `<path d="M${-32 + i * 11},${452 + i * 7.2}l-8,13" stroke="#17100c" stroke-width="3" stroke-linecap="round"/>`,
      ),
  ),
};

export const clutch: Drawing = {
  frame: [170, 560],
  closeUp: [0, 440],
  svg:
    PLINTH +
    shadow(10, 572, 170, 18) +
    `<path d="M-112,408C-120,190 120,190 112,408" fill="none" stroke="#b8923f" stroke-width="5" stroke-dasharray="5 5" stroke-linecap="round"/>` +
    overlay(
      "M-122,402 H122 C146,450 160,520 140,554 C120,580 -120,580 -140,554 C-160,520 -146,450 -122,402Z",
      times(11, (i) => folds([(i - 5) * 21, 396, (i - 5) * 27, 600, (i - 5) * 6, 12])),
    ) +
    `<rect x="-126" y="395" width="252" height="11" rx="5" fill="url(#brass)"/>` +
    button(-8, 387, 9, "#dcbc6e") +
    button(8, 387, 9, "#f6efe2"),
};
