// Keys are stems. Values are the tsquery that each stands for, where `^` keeps a term out of
// descriptions.

const DRESS = `dress & !(^suit | ^tuxedo | ^shoe) | ^gown | ^ballgown | ^sundress | ^minidress
  | (^mini | ^midi | ^maxi | ^slip & !^on) & !(^skirt | ^bag | ^coat)`;

/** Kinds of garment. A description that says "wear it with heels" is not about heels. */
export const GARMENTS = new Map([
  ["dress", DRESS],
  ["frock", `frock | ${DRESS}`],
  ["suit", "^suit | ^tuxedo | ^tux"],
  ["shoe", "^shoe | 'size:shoe':*"],
  ["heel", "^heel | ^pump | ^stiletto"],
  ["boot", "^boot"],
  ["bag", "^bag | ^clutch | ^handbag"],
  ["top", "^top | ^blous | ^cami | ^corset & !(^dress | ^gown)"],
  ["jacket", "jacket | ^blazer"],
  ["pant", "pant | ^trouser"],
  ["trouser", "trouser | ^pant"],
  ["gown", "gown | ^ballgown"],
  ["tuxedo", "tuxedo | ^tux | ^dinner & ^suit"],
  ["blazer", "blazer"],
  ["coat", "coat"],
  ["jumpsuit", "jumpsuit"],
  ["shirt", "shirt"],
  ["skirt", "skirt"],
]);

export const SYNONYMS = new Map([
  ["gray", "gray | ^grey"],
  ["maroon", "maroon | ^burgundi"],
  ["ivori", "ivori | ^cream"],
  ["prom", "prom | ^formal"],
  ["cocktail", "cocktail | ^parti"],
  ["birthday", "birthday | ^parti"],
  ["18th", "18th | ^parti"],
  ["21st", "21st | ^parti"],
  ["lbd", `lbd | ^black & (${DRESS})`],
  ["spark", "spark | sequin | glitter"],
  ["long", "long | ^maxi | ^gown"],
  ["short", "short | ^mini"],
  ["vest", "vest | ^waistcoat"],
]);
