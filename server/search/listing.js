// A listing is a listed space in the form that search tests quickest.
import { LRUCache } from 'lru-cache';
import { weekMinutes } from '../../domain/availability.js';
import { merge, toInterval } from '../../domain/intervals.js';
import { MAX_PRICE_ORE } from '../../domain/price.js';
import { osloDay } from '../../domain/time.js';
import { renderCard } from './present.js';
import { onSphere } from './sphere.js';

const NONE = [];

// Most owners choose among the same few weeks, so listings share them.
const weeks = new LRUCache({ max: 10_000, memoMethod: (json) => weekMinutes(JSON.parse(json)) });

const orNone = (list) => (list.length > 0 ? list : NONE);

/** `row` is one of those that `loadListings` reads. */
export function toListing(row) {
  const { x, y, z } = onSphere(row);
  const booked = row.slots.filter((slot) => slot.heldUntil === null);
  const closed = merge([...booked, ...row.blockedDates.map(osloDay)]);
  return {
    x,
    y,
    z,
    priceOrePerHour: row.priceOrePerHour,
    terms: { priceOrePerHour: row.priceOrePerHour, platformFeePct: row.platformFeePct },
    hasCharger: row.hasCharger,
    instantBook: row.instantBook,
    maxLengthCm: row.maxLengthCm,
    maxHeightCm: row.maxHeightCm,
    week: weeks.memo(row.windowsJson),
    periods: orNone(merge(row.openPeriods.map(toInterval))),
    /** Bookings and blocked dates, flat and in order: start, end, start, end. */
    closed: orNone(closed.flatMap(({ start, end }) => [start, end])),
    holds: orNone(row.slots.filter((slot) => slot.heldUntil !== null)),
    seq: row.seq,
    id: row.id,
    ownerId: row.ownerId,
    marketplaceId: row.marketplaceId,
    isPublic: row.isPublic,
    card: renderCard(row),
  };
}

const hourlyTotal = ({ priceOrePerHour, platformFeePct }) =>
  priceOrePerHour * Math.round(10_000 + platformFeePct * 100);

const looser = (a, b) => (a === null || b === null ? null : Math.max(a, b));

/**
 * The most that a group of listings, or of such summaries, has to offer between them. It has a
 * listing's fields, so the test that a listing must pass can rule out a whole group at once.
 */
export function bestOf(group) {
  const cheapest = group.reduce((a, b) => (hourlyTotal(b.terms) < hourlyTotal(a.terms) ? b : a));
  const weekSet = new Set(group.map((member) => member.week));
  return {
    priceOrePerHour: group.reduce(
      (low, member) => Math.min(low, member.priceOrePerHour),
      MAX_PRICE_ORE,
    ),
    terms: cheapest.terms,
    hasCharger: group.some((member) => member.hasCharger),
    instantBook: group.some((member) => member.instantBook),
    maxLengthCm: group.reduce((limit, member) => looser(limit, member.maxLengthCm), 0),
    maxHeightCm: group.reduce((limit, member) => looser(limit, member.maxHeightCm), 0),
    week: merge([...weekSet].flat()),
    periods: orNone(merge(group.flatMap((member) => member.periods))),
  };
}
