/** A perfect match costs nothing, and each liberty taken with the query adds to that. */
export const COSTS = {
  /** The name goes on past what was typed, if only by "School". */
  inexact: 0.5,
  inPlace: 1,
  outOfOrder: 1,
  rewritten: 1,
  /** For each word of the name that lies between two typed ones. */
  skippedWord: 1,
  /** For each telling word of the name that wasn't typed, and again if it is the first. */
  untypedWord: 2,
  kindOnly: 2,
  halfTyped: 2,
  initials: 2,
  /** Only the suburb, state or postcode was typed. */
  placeOnly: 3,
  typo: 4,
  twoTypos: 6,
  /** "High" was typed for a secondary college. */
  absentGenericWord: 5,
  absentWord: 10,
};

/** A campus that costs this much more than the best one is noise. */
export const COST_WINDOW = 6;
