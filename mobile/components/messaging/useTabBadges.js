/** Counts by tab name. */
export const useTabBadges = () => ({});
