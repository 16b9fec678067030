/** The fixed lists. Keys travel on the wire and are stored; the rest is what people read. */

export const EVENT_TYPE_NAMES = {
  formal: "Formal",
  party: "Party",
  graduation: "Graduation",
  races: "Races",
  interview: "Interview",
  ball: "Ball",
  wedding: "Wedding",
  festival: "Festival",
  costume: "Costume",
  casual: "Casual",
} as const;
export type EventType = keyof typeof EVENT_TYPE_NAMES;
export const EVENT_TYPES = Object.keys(EVENT_TYPE_NAMES) as EventType[];

export const COLOUR_DETAILS = {
  black: { name: "Black", swatch: ["#1C1A1B"] },
  white: { name: "White", swatch: ["#FFFFFF"] },
  red: { name: "Red", swatch: ["#C8202F"] },
  pink: { name: "Pink", swatch: ["#F09AB6"] },
  blue: { name: "Blue", swatch: ["#2853B8"] },
  green: { name: "Green", swatch: ["#2E7B4E"] },
  navy: { name: "Navy", swatch: ["#1B2A4E"] },
  burgundy: { name: "Burgundy", swatch: ["#6E1A2E"] },
  purple: { name: "Purple", swatch: ["#7A4BB0"] },
  teal: { name: "Teal", swatch: ["#14808A"] },
  yellow: { name: "Yellow", swatch: ["#F2CB3C"] },
  orange: { name: "Orange", swatch: ["#EA7A2B"] },
  cream: { name: "Cream", swatch: ["#F6EEDA"] },
  beige: { name: "Beige", swatch: ["#D6BF9F"] },
  brown: { name: "Brown", swatch: ["#754A2D"] },
  grey: { name: "Grey", swatch: ["#8A8A8F"] },
  gold: { name: "Gold", swatch: ["#EBD488", "#B88A2A"] },
  silver: { name: "Silver", swatch: ["#EEF0F2", "#A4A9B0"] },
  multi: { name: "Multi", swatch: ["#E4526B", "#F2CB3C", "#2F9CB5"] },
} as const;
export type Colour = keyof typeof COLOUR_DETAILS;
export const COLOURS = Object.keys(COLOUR_DETAILS) as Colour[];

// prettier-ignore
export const SIZE_GROUPS = [
  { name: "AU sizes", sizes: ["4", "6", "8", "10", "12", "14", "16", "18", "20", "22", "24", "26"] },
  { name: "Letter sizes", sizes: ["xxs", "xs", "s", "m", "l", "xl", "2xl", "3xl", "4xl"] },
  { name: "Suits", sizes: [
    "suit-32", "suit-34", "suit-36", "suit-38", "suit-40", "suit-42", "suit-44", "suit-46",
    "suit-48", "suit-50",
  ] },
  { name: "Shoes", sizes: [
    "shoe-4", "shoe-5", "shoe-6", "shoe-7", "shoe-8", "shoe-9", "shoe-10", "shoe-11", "shoe-12",
    "shoe-13", "shoe-14",
  ] },
  { name: "Other", sizes: ["one-size"] },
] as const;
export type Size = (typeof SIZE_GROUPS)[number]["sizes"][number];
export const SIZES: Size[] = SIZE_GROUPS.flatMap((group) => group.sizes);

/** As on a chip: "10", "XS", "Suit 38", "Shoe 9", "One size". */
export function sizeName(size: Size): string {
  if (!size.includes("-")) return size.toUpperCase();
  return size.charAt(0).toUpperCase() + size.slice(1).replace("-", " ");
}

/** As in a line of details: "Size 10", "Size XS", "Suit 38". */
export function sizePhrase(size: Size): string {
  return size.includes("-") ? sizeName(size) : `Size ${sizeName(size)}`;
}
