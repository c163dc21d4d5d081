import { osloDate, osloInstant } from './time.js';

/** The month `count` months after one such as `2027-02`. */
export function addMonths(month, count) {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

const monthStart = (month) => new Date(osloInstant(`${month}-01`));

export const osloYear = (instant) => Number(osloDate(instant).slice(0, 4));

/** The bounds of a year (`2027`) or a month (`2027-02`) in Oslo. */
export function boundsOf(period) {
  const isYear = !period.includes('-');
  const first = isYear ? `${period}-01` : period;
  return [monthStart(first), monthStart(addMonths(first, isYear ? 12 : 1))];
}
