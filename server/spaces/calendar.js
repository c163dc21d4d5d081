import { openIntervals } from '../../domain/availability.js';
import { overlaps, toInterval, toIsoInterval } from '../../domain/intervals.js';
import { invalid } from '../../domain/refusal.js';
import { DAY, osloDay } from '../../domain/time.js';
import { clashFinder } from './clashes.js';
import { presentVisit, visitsDuring } from './visits.js';

const MAX_RANGE = 93 * DAY;

/** A space's open hours, blocked dates and visits within a range, for its owner. */
export async function calendarOf(db, space, range, now) {
  if (range.end - range.start > MAX_RANGE) throw invalid({ to: 'too_large' });
  const visits = await visitsDuring(db, { spaceId: space.id, ...range, now });
  const reasons = clashFinder(space, now);
  return {
    open: openIntervals(space, range).map(toIsoInterval),
    blockedDates: space.blockedDates.filter((date) => overlaps(osloDay(date), toInterval(range))),
    visits: visits.map((visit) => ({
      ...presentVisit(visit, now),
      clash: reasons(visit)[0] ?? null,
    })),
  };
}
