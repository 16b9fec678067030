import { labelKey } from "@outlend/shared/rules/spelling";

// prettier-ignore
const NAMES = [
  "Zimmermann", "Aje", "Kookaï", "Bec + Bridge", "Shona Joy", "Meshki", "Alémais", "House of CB",
  "Sheike", "Forever New", "Princess Polly", "White Fox", "Showpo", "With Jéan", "Réalisation Par",
  "Politix", "M.J. Bale", "Tarocash", "yd.", "Country Road", "Acler", "Adidas", "Alice McCall",
  "Arcina Ori", "ASOS", "Bardot", "Billini", "Calvin Klein", "Camilla", "Camilla and Marc",
  "Christopher Esber", "Connor", "Cotton On", "Cue", "Dion Lee", "Dissh", "Dr. Martens", "Elliatt",
  "Faithfull the Brand", "Ganni", "Glassons", "Gorman", "H&M", "Hello Molly", "Hugo Boss", "Jadore",
  "Leo Lin", "Lioness", "Manning Cartell", "Mimco", "Natalie Rolt", "Nike", "Nookie", "Oh Polly",
  "Peppermayo", "Peter Jackson", "Portia & Scarlett", "Portmans", "R.M. Williams",
  "Ralph Lauren", "Rat & Boa", "Rebecca Vallance", "Reformation", "Review", "Saba",
  "Sass & Bide", "Scanlan Theodore", "Seed Heritage", "Self-Portrait", "Sir", "Sonya Moda", "Spell",
  "Sportsgirl", "Ted Baker", "Tiger Mist", "Tommy Hilfiger", "Tony Bianco", "Uniqlo", "Van Heusen",
  "Witchery", "Zara",
];

/** By key. They are suggested before anyone has listed one, and keep the brand's own spelling. */
export const WELL_KNOWN_LABELS = new Map(NAMES.map((name) => [labelKey(name), name]));
