import { HOUR, MINUTE, toIso } from '@naboplass/domain/time';
import { now } from './serverClock';

const FIVE_MINUTES = 5 * MINUTE;

/** A stay that starts about now, late enough to outlast the time it takes to book. */
export function stayFromNow(hours = 2) {
  const start = Math.ceil(now() / FIVE_MINUTES) * FIVE_MINUTES;
  return { start: toIso(start), end: toIso(start + hours * HOUR) };
}
