/** What counts against a suggestion. The costs add up, and the lowest sum comes first. */
export const COST = {
  respelling: 0.1,
  otherLetter: 0.2,
  missingLetter: 0.4,
  missingNumber: 0.6,
  unfinished: 0.6,
  laterWord: 0.7,
  /** A name that a house number follows was meant to be whole. */
  unfinishedBeforeNumber: 1.6,
  letterLeft: 0.05,
  typo: 2,
  /** The town typed is the place's municipality, or a neighbourhood or town beside it. */
  municipality: 0.2,
  nearArea: 1,
  otherTown: 3.8,
  otherPostcode: 2.4,
  /** Words after the house number that name no town. */
  unknownWords: 3.5,
  /** For each tenfold of distance from the centre. */
  distance: 0.35,
  /** Taken off for each tenfold of addresses that a place holds. */
  size: 0.06,
  /** Taken off for a town, which is more often meant than a street that starts alike. */
  town: 0.4,
};

/** Suggestions this much worse than the first are noise. */
export const WORST_BEHIND_BEST = 2.5;

/** After a match this good, typos are not looked for. */
export const TRUSTED_BELOW = 1.2;
