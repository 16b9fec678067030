// Keys are stems, and values are tsquery terms. `^` keeps a term out of descriptions.

/** Kinds of garment, each with the other ways in which a title names one. */
export const GARMENTS = new Map<string, string[]>([
  [
    "dress",
    [
      "^gown",
      "^ballgown",
      "^sundress",
      "^minidress",
      "(^mini | ^midi | ^maxi | ^slip & !^on) & !(^skirt | ^bag | ^coat)",
    ],
  ],
  ["suit", ["^tuxedo", "^tux"]],
  ["shoe", ["'size:shoe':*"]],
  ["heel", ["^pump", "^stiletto"]],
  ["jacket", ["^blazer"]],
  ["pant", ["^trouser"]],
  ["trouser", ["^pant"]],
  ["bag", ["^clutch", "^handbag"]],
  ["gown", ["^ballgown"]],
  ["tuxedo", ["^tux"]],
  ["top", ["^blous", "^cami"]],
  ["blazer", []],
  ["boot", []],
  ["coat", []],
  ["jumpsuit", []],
  ["shirt", []],
  ["skirt", []],
]);

export const SYNONYMS = new Map<string, string[]>([
  ["gray", ["^grey"]],
  ["maroon", ["^burgundi"]],
  ["ivori", ["^cream"]],
  ["prom", ["^formal"]],
  ["spark", ["sequin", "glitter"]],
]);
