import { id, note, oneOf, record } from './fields.js';

export const REPORT_REASONS = ['spam', 'offensive', 'fraud', 'wrong_info', 'other'];

export const reportSchema = record({
  targetType: oneOf(['user', 'space', 'message']).required(),
  targetId: id().required(),
  // `wrong info` is taken with a space too.
  reason: oneOf(REPORT_REASONS)
    .transform((value) => (value === 'wrong info' ? 'wrong_info' : value))
    .required(),
  text: note(1000),
  marketplaceId: id(),
});

export const claimDecisionSchema = record({ decision: oneOf(['refund', 'pay_owner']).required() });
