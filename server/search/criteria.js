// The checks of `assessStay`, arranged to be run on thousands of listings for one stay.
import { sameOffsetParts, weekStart } from '../../domain/availability.js';
import { overlaps, subtract } from '../../domain/intervals.js';
import { MAX_TOTAL_ORE, billedHours, priceHours } from '../../domain/price.js';
import { leavesTimeToApprove } from '../../domain/stay.js';
import { MINUTE, WEEK } from '../../domain/time.js';

/** The minutes of Oslo's week that an interval passes through. */
function weekMinutesOf(interval) {
  const ranges = [];
  for (const { start, end, offset } of sameOffsetParts(interval)) {
    for (let sunday = weekStart(start, offset); sunday < end; sunday += WEEK) {
      ranges.push({
        start: Math.max(start - sunday, 0) / MINUTE,
        end: Math.min(end - sunday, WEEK) / MINUTE,
      });
    }
  }
  return ranges;
}

function liesIn(joined, range) {
  for (let i = 0; i < joined.length; i += 1) {
    if (joined[i].end >= range.end) return joined[i].start <= range.start;
  }
  return false;
}

function allLieIn(joined, ranges) {
  for (let i = 0; i < ranges.length; i += 1) if (!liesIn(joined, ranges[i])) return false;
  return true;
}

function periodsFillIn(week, periods, stay) {
  if (!periods.some((period) => overlaps(period, stay))) return false;
  return liesIn(periods, stay) || allLieIn(week, subtract([stay], periods).flatMap(weekMinutesOf));
}

const isOpen = (offer, { stay, stayMinutes }) =>
  allLieIn(offer.week, stayMinutes) ||
  (offer.periods.length > 0 && periodsFillIn(offer.week, offer.periods, stay));

export const standsAgainst = (hold, { viewer, now }) =>
  hold.heldUntil > now && hold.driverId !== viewer.id;

const isHeld = ({ holds }, criteria) =>
  holds.length > 0 &&
  holds.some((hold) => overlaps(hold, criteria.stay) && standsAgainst(hold, criteria));

/** The filters that a search sets, as `{name, passes}`. */
export function filtersOf({ freeOfCharge, hasCharger, instantBook, maxPriceOrePerHour }) {
  return [
    freeOfCharge && { name: 'freeOfCharge', passes: (offer) => offer.priceOrePerHour === 0 },
    hasCharger && { name: 'hasCharger', passes: (offer) => offer.hasCharger },
    instantBook && { name: 'instantBook', passes: (offer) => offer.instantBook },
    maxPriceOrePerHour != null && {
      name: 'maxPriceOrePerHour',
      passes: (offer) => offer.priceOrePerHour <= maxPriceOrePerHour,
    },
  ].filter(Boolean);
}

/** A search, with all that does not depend on the listing worked out. */
export function criteriaOf(search) {
  const { viewer, now, vehicle } = search;
  const stay = { start: +search.start, end: +search.end };
  return {
    viewer,
    now,
    lengthCm: vehicle?.lengthCm ?? 0,
    heightCm: vehicle?.heightCm ?? 0,
    stay,
    stayMinutes: weekMinutesOf(stay),
    hours: billedHours(stay),
    needsInstantBook: !leavesTimeToApprove(stay, now),
    filters: filtersOf(search),
    blockedIds: viewer.blockedIds.length > 0 ? new Set(viewer.blockedIds) : null,
  };
}

export const amountsOf = (offer, { hours }) => priceHours(offer, hours);

/** Whether a listing, or the best of a group, passes the filters and takes the vehicle. */
export const suits = (offer, { filters, lengthCm, heightCm }) =>
  offer.maxLengthCm >= lengthCm &&
  offer.maxHeightCm >= heightCm &&
  (filters.length === 0 || filters.every(({ passes }) => passes(offer)));

const allowsStay = (offer, criteria) =>
  (offer.instantBook || !criteria.needsInstantBook) &&
  isOpen(offer, criteria) &&
  amountsOf(offer, criteria).totalOre <= MAX_TOTAL_ORE;

/** Whether a group with this `best` may hold a row that `accepts` passes. */
export const mayAccept = (best, criteria) => suits(best, criteria) && allowsStay(best, criteria);

export const isBlocked = (row, { blockedIds }) => blockedIds?.has(row.listing.ownerId);

export const accepts = (row, criteria) =>
  suits(row, criteria) &&
  !row.isClosedDuring(criteria.stay) &&
  allowsStay(row, criteria) &&
  !isHeld(row, criteria) &&
  !isBlocked(row, criteria);
