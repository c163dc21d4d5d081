import { openIntervals } from '../../domain/availability.js';
import { clip, covers, toInterval } from '../../domain/intervals.js';
import { BOOKING_HORIZON } from '../../domain/stay.js';
import { toMs } from '../../domain/time.js';
import { vehicleMisfit } from '../../domain/vehicle.js';
import { presentVisit, visitsDuring } from './visits.js';

const ahead = (now) => ({ start: now, end: new Date(toMs(now) + BOOKING_HORIZON) });

/** Gives a function that lists the ways in which what is left of a visit is at odds with a space. */
export function clashFinder(space, now) {
  const open = openIntervals(space, ahead(now));
  return (visit) => {
    const [left] = clip([toInterval(visit)], toInterval(ahead(now)));
    if (!left) return [];
    return [
      !covers(clip(open, left), left) && 'closed',
      vehicleMisfit(visit, space)?.code,
      visit.spaceAddress && visit.spaceAddress !== space.address && 'moved',
      !space.active && 'paused',
    ].filter(Boolean);
  };
}

/** The visits that an edit puts at odds with its space, each with the reason as `clash`. */
export async function clashesWith(db, before, after, now) {
  const visits = await visitsDuring(db, { spaceId: before.id, ...ahead(now), now });
  const [oldReasons, newReasons] = [clashFinder(before, now), clashFinder(after, now)];
  return visits.flatMap((visit) => {
    const known = oldReasons(visit);
    const clash = newReasons(visit).find((reason) => !known.includes(reason));
    return clash ? { ...presentVisit(visit, now), clash } : [];
  });
}
