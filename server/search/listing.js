// A listing is what the catalogue keeps of a listed space.
import { LRUCache } from 'lru-cache';
import { weekMinutes } from '../../domain/availability.js';
import { merge, toInterval } from '../../domain/intervals.js';
import { osloDay } from '../../domain/time.js';
import { renderCard } from './present.js';
import { onSphere } from './sphere.js';

const NO_LIMIT_CM = 1_000_000;

// Shared values take no room, and stay in the processor's cache.
const NONE = [];
const orNone = (list) => (list.length > 0 ? list : NONE);
const sharing = (make) => {
  const cache = new LRUCache({ max: 10_000, memoMethod: make });
  return (key) => cache.memo(key);
};
const weekOfWindows = sharing((json) => weekMinutes(JSON.parse(json)));
const sharedWeek = sharing(JSON.parse);

function flatten(intervals) {
  const ends = Array(2 * intervals.length);
  intervals.forEach(({ start, end }, i) => {
    ends[2 * i] = start;
    ends[2 * i + 1] = end;
  });
  return ends;
}

/** `space` is a row that `loadListings` reads. */
export function toListing(space) {
  const { x, y, z } = onSphere(space);
  const bookings = space.slots.filter((slot) => slot.heldUntil === null);
  return {
    x,
    y,
    z,
    seq: space.seq,
    id: space.id,
    ownerId: space.ownerId,
    marketplaceId: space.marketplaceId,
    isPublic: space.isPublic,
    priceOrePerHour: space.priceOrePerHour,
    platformFeePct: space.platformFeePct,
    hasCharger: space.hasCharger,
    instantBook: space.instantBook,
    maxLengthCm: space.maxLengthCm ?? NO_LIMIT_CM,
    maxHeightCm: space.maxHeightCm ?? NO_LIMIT_CM,
    week: weekOfWindows(space.windowsJson),
    periods: orNone(merge(space.openPeriods.map(toInterval))),
    /** Bookings and blocked dates, in order: start, end, start, end. */
    closed: orNone(flatten(merge([...bookings, ...space.blockedDates.map(osloDay)]))),
    holds: orNone(space.slots.filter((slot) => slot.heldUntil !== null)),
    card: renderCard(space),
  };
}

/**
 * The most that a group of listings, or of such summaries, has to offer between them. It has a
 * listing's fields, so the test that a listing must pass can rule out a whole group at once.
 */
export function bestOf(group) {
  const over = (pick, field) => group.map(field).reduce((a, b) => pick(a, b));
  const weeks = new Set(group.map((member) => member.week));
  return {
    priceOrePerHour: over(Math.min, (member) => member.priceOrePerHour),
    platformFeePct: over(Math.min, (member) => member.platformFeePct),
    hasCharger: group.some((member) => member.hasCharger),
    instantBook: group.some((member) => member.instantBook),
    maxLengthCm: over(Math.max, (member) => member.maxLengthCm),
    maxHeightCm: over(Math.max, (member) => member.maxHeightCm),
    week: weeks.size === 1 ? group[0].week : sharedWeek(JSON.stringify(merge([...weeks].flat()))),
    periods: orNone(merge(group.flatMap((member) => member.periods))),
  };
}
