import { toInterval } from './intervals.js';
import { DAY, MINUTE, WEEK, toMs } from './time.js';

export const MIN_STAY = 15 * MINUTE;
export const MAX_STAY = 31 * DAY;
export const START_GRACE = 5 * MINUTE;
export const BOOKING_HORIZON = 12 * WEEK;
export const APPROVAL_NOTICE = 30 * MINUTE;

/** What is wrong with a stay's length or date, as `{field: reason}`; null when nothing is. */
export function stayFaults(stay, now) {
  const { start, end } = toInterval(stay);
  if (start % MINUTE) return { start: 'whole_minutes' };
  if (end % MINUTE) return { end: 'whole_minutes' };
  if (start < toMs(now) - START_GRACE) return { start: 'in_past' };
  if (end <= start) return { end: 'before_start' };
  if (end - start < MIN_STAY) return { end: 'stay_too_short' };
  if (end - start > MAX_STAY) return { end: 'stay_too_long' };
  if (end > toMs(now) + BOOKING_HORIZON) return { end: 'too_far_ahead' };
  return null;
}

export const leavesTimeToApprove = (stay, now) => toMs(stay.start) - toMs(now) >= APPROVAL_NOTICE;
