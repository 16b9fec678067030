/** A perfect match costs nothing, and each liberty taken with the query adds to that. */
export const COSTS = {
  /** The name goes on past what was typed, if only by "School". */
  inexact: 1,
  inBranch: 1,
  inPlace: 2,
  outOfOrder: 2,
  rewritten: 2,
  /** For each word of the name that lies between two typed ones. */
  skippedWord: 2,
  /** For each telling word of the name that wasn't typed, and again if it is the first. */
  untypedWord: 4,
  inCity: 4,
  kindOnly: 4,
  halfTyped: 4,
  initials: 4,
  /** Only the suburb, state or postcode was typed. */
  placeOnly: 6,
  typo: 8,
  nickname: 9,
  twoTypos: 12,
  /** "High" was typed for a secondary college. */
  absentGenericWord: 10,
  absentWord: 20,
};

/** A campus that costs this much more than the best one is noise. */
export const COST_WINDOW = 12;

/** When even the best match costs this much, the query was probably misread. */
export const DOUBTFUL_COST = 18;
