import { brandAlpha, colors } from '../../theme';

/** The states of an owner's rent. Those with a `fill` make up a month's bar, from the bottom. */
export const EARNING_STATES = {
  transferred: { tone: 'success', fill: colors.brand },
  waiting: { tone: 'waiting', fill: colors.waiting },
  upcoming: { tone: 'brand', fill: brandAlpha(0.4) },
  refunded: { tone: 'neutral' },
};
