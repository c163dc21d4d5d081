import { freeIntervals } from '../../domain/availability.js';
import { clip, toInterval, toIsoInterval } from '../../domain/intervals.js';
import { APPROVAL_NOTICE, BOOKING_HORIZON, MIN_STAY, START_GRACE } from '../../domain/stay.js';
import { MINUTE, toMs } from '../../domain/time.js';
import { takenIntervals } from './stays.js';

const toWholeMinutes = ({ start, end }) => ({
  start: Math.ceil(start / MINUTE) * MINUTE,
  end: Math.floor(end / MINUTE) * MINUTE,
});

const bookableRange = ({ instantBook }, now) => ({
  start: toMs(now) + (instantBook ? -START_GRACE : APPROVAL_NOTICE),
  end: toMs(now) + BOOKING_HORIZON,
});

/** The parts of a range in which a quote would give this viewer a stay. */
export async function freeFor(db, { space, viewerId, range, now }) {
  const asked = toInterval(range);
  // A gap is measured whole, not by how much of it the range happens to show.
  const widened = { start: asked.start - MIN_STAY - MINUTE, end: asked.end + MIN_STAY + MINUTE };
  const [within] = clip([widened], bookableRange(space, now));
  if (!space.isOffered || !within) return [];

  const taken = await takenIntervals(db, {
    spaceId: space.id,
    driverId: viewerId,
    now,
    ...toIsoInterval(within),
  });
  const gaps = freeIntervals(space, taken, within)
    .map(toWholeMinutes)
    .filter(({ start, end }) => end - start >= MIN_STAY);
  return clip(gaps, asked).map(toIsoInterval);
}
