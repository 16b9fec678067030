/** A perfect match costs nothing. Each liberty taken with the query adds one of these. */
export const COSTS = {
  // How the query was read.
  rewritten: 2,
  lastWordDropped: 16,
  /** For each run of three letters that a look-alike name lacks. */
  absentTrigram: 1,

  // What a typed word was taken for.
  halfTyped: 4,
  initials: 4,
  typo: 8,
  nickname: 9,
  twoTypos: 12,
  /** "High" was typed for a secondary college. */
  absentGenericWord: 10,

  // Where it was found, if not in the name.
  /** The branch, suburb, state or postcode. */
  inPlace: 2,
  inCity: 4,

  // How much of the name is left.
  /** For each word that lies between two typed ones. */
  skippedWord: 2,
  /** For each telling word that wasn't typed. */
  untypedWord: 4,
  /** No telling word was typed, as with a bare postcode. */
  untypedName: 9,
};
