/** One piece of a drawing: a filled shape, or a line `width` wide. */
interface Piece {
  d: string;
  fill?: string;
  stroke?: string;
  width?: number;
}

// Each garment hangs from (0, 0) on the rail. Fabrics keep their colours in dark mode.

export const GOWN: Piece[] = [
  { d: "M-17 22L-18 56M17 22L18 56", stroke: "#8E1F55", width: 2.5 },
  {
    d: "M-18 102H18C42 138 58 208 67 268Q46 284 23 276Q0 288-23 276Q-46 284-67 268C-58 208-42 138-18 102Z",
    fill: "#B02A68",
  },
  {
    d: "M-7 108Q-24 190-23 276L-36 279Q-32 190-7 108ZM7 108Q24 190 23 276L36 279Q32 190 7 108Z",
    fill: "#8E1F55",
  },
  { d: "M0 124V262M-22 126Q-44 186-52 256M22 126Q44 186 52 256", stroke: "#C9508A", width: 1.5 },
  { d: "M-26 62Q-17 44 0 63Q17 44 26 62L18 104H-18Z", fill: "#B02A68" },
  { d: "M0 63Q-10 78-21 84M24 70Q6 88-18 95", stroke: "#8E1F55", width: 1.5 },
  { d: "M-19 99H19L21 108H-21Z", fill: "#F4B8D4" },
  {
    d: "M9 104L-2 94V113ZM9 104L22 93L23 113ZM9 104L2 138L9 134ZM9 104L16 134L22 135Z",
    fill: "#FAD7E7",
  },
];

export const SUIT: Piece[] = [
  { d: "M-28 130H28L25 246H5L0 164L-5 246H-25Z", fill: "#27396B" },
  { d: "M-15 160V242M15 160V242", stroke: "#35508F", width: 1.2 },
  { d: "M-34 30Q-42 34-43 46L-48 140L-33 142ZM34 30Q42 34 43 46L48 140L33 142Z", fill: "#27396B" },
  { d: "M-46 143L-35 144M46 143L35 144", stroke: "#FFFFFF", width: 3 },
  {
    d: "M-11 18L-35 30L-30 100L-34 150Q-12 158 0 134Q12 158 34 150L30 100L35 30L11 18Z",
    fill: "#35508F",
  },
  { d: "M-11 18Q0 23 11 18L13 40L0 96L-13 40Z", fill: "#FFFFFF" },
  {
    d: "M-11 18L-22 42L-16 46L-22 52L0 100L-11 44ZM11 18L22 42L16 46L22 52L0 100L11 44Z",
    fill: "#1C294F",
  },
  { d: "M0 30L-9 25V35ZM0 30L9 25V35Z", fill: "#B02A68", stroke: "#B02A68", width: 1.5 },
  { d: "M0 45v.1M0 56v.1M0 67v.1", stroke: "#1C294F", width: 2.4 },
  { d: "M19 68L23 61L28 68Z", fill: "#F4B8D4" },
  { d: "M-27 122H-14M14 122H27M18 69H29", stroke: "#1C294F", width: 2 },
  { d: "M0 107v.1M0 120v.1", stroke: "#E9B949", width: 4 },
];

export const PUFF_SLEEVE_MIDI: Piece[] = [
  {
    d: "M-20 23C-46 20-56 52-46 70L-26 74ZM20 23C46 20 56 52 46 70L26 74Z",
    fill: "#2C7A5B",
  },
  { d: "M-46 71L-28 75M46 71L28 75", stroke: "#1F5E45", width: 4 },
  {
    d: "M-43 176H43L54 220Q40 230 27 224Q14 233 0 226Q-14 233-27 224Q-40 230-54 220Z",
    fill: "#2C7A5B",
  },
  {
    d: "M-23 23L-16 21L-14 48H14L16 21L23 23L27 62L19 94Q37 130 45 180Q0 192-45 180Q-37 130-19 94L-27 62Z",
    fill: "#3E9672",
  },
  { d: "M-19 94H19", stroke: "#1F5E45", width: 4 },
  {
    d: "M-10 102L-22 172M10 102L22 172M-24 192L-27 218M0 194V220M24 192L27 218",
    stroke: "#1F5E45",
    width: 1.2,
  },
  {
    d: "M0 57v.1M0 69v.1M0 81v.1M0 108v.1M0 124v.1M0 140v.1M0 156v.1M0 172v.1",
    stroke: "#FDF3DC",
    width: 4,
  },
];

export const SEQUIN_MINI: Piece[] = [
  { d: "M-16 22L-18 54M16 22L18 54", stroke: "#C9922A", width: 2 },
  {
    d: "M-19 50Q0 68 19 50L25 64L20 100Q32 128 32 170Q0 178-32 170Q-32 128-20 100L-25 64Z",
    fill: "#E9B949",
  },
  { d: "M-18 60Q0 80 18 60", stroke: "#C9922A", width: 1.5 },
  {
    d: "M-12 82v.1M6 86v.1M15 76v.1M-4 100v.1M12 108v.1M-15 116v.1M2 122v.1M20 132v.1M-9 138v.1M-23 146v.1M9 148v.1M23 158v.1M-4 162v.1",
    stroke: "#FFF3CF",
    width: 3.5,
  },
  {
    d: "M-30 171v16M-24 172v17M-18 173v17M-12 174v17M-6 174v17M0 174v17M6 174v17M12 174v17M18 173v17M24 172v17M30 171v16",
    stroke: "#C9922A",
    width: 2,
  },
];

export const JUMPSUIT: Piece[] = [
  {
    d: "M-26 26L-14 20L0 62L14 20L26 26Q20 50 25 62L19 98Q34 130 41 250H6L0 146L-6 250H-41Q-34 130-19 98L-25 62Q-20 50-26 26Z",
    fill: "#E8795A",
  },
  { d: "M0 62L-12 94M-13 108L-23 244M13 108L23 244", stroke: "#C75B3F", width: 1.4 },
  { d: "M-18 98H18", stroke: "#8A3A26", width: 6 },
  { d: "M-4 94H4V102H-4Z", stroke: "#FDF3DC", width: 1.6 },
];

/** Tied to a hanger's neck. */
export const SWING_TAG: Piece[] = [
  { d: "M0 14Q30 16 40 50", stroke: "#B98A5E", width: 1.2 },
  { d: "M38 43L51 48L60 77L38 84L29 55Z", fill: "#FFFFFF", stroke: "#FFFFFF", width: 3 },
  { d: "M40 50v.1", stroke: "#B98A5E", width: 3.5 },
  { d: "M47 74C36 70 37 61 44 64C48 57 55 63 47 74Z", fill: "#B02A68" },
];
