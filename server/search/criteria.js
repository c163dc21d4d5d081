// The checks of `assessStay`, arranged to be run on thousands of listings for one stay.
import { sameOffsetParts, weekStart } from '../../domain/availability.js';
import { overlaps, subtract } from '../../domain/intervals.js';
import { MAX_TOTAL_ORE, billedHours, priceHours } from '../../domain/price.js';
import { leavesTimeToApprove } from '../../domain/stay.js';
import { MINUTE, WEEK } from '../../domain/time.js';
import { vehicleMisfit } from '../../domain/vehicle.js';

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

const liesIn = (joined, { start, end }) =>
  joined.some((interval) => interval.start <= start && end <= interval.end);

function isOpen({ week, periods }, { stay, stayMinutes }) {
  if (stayMinutes.every((range) => liesIn(week, range))) return true;
  if (!periods.some((period) => overlaps(period, stay))) return false;
  const rest = subtract([stay], periods).flatMap(weekMinutesOf);
  return rest.every((range) => liesIn(week, range));
}

export const standsAgainst = (hold, { viewer, now }) =>
  hold.heldUntil > now && hold.driverId !== viewer.id;

function isTaken({ closed, holds }, criteria) {
  const { stay } = criteria;
  for (let i = 0; i < closed.length && closed[i] < stay.end; i += 2) {
    if (closed[i + 1] > stay.start) return true;
  }
  return holds.some((hold) => overlaps(hold, stay) && standsAgainst(hold, criteria));
}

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
    vehicle,
    stay,
    stayMinutes: weekMinutesOf(stay),
    hours: billedHours(stay),
    needsInstantBook: !leavesTimeToApprove(stay, now),
    filters: filtersOf(search),
    blockedIds: viewer.blockedIds.length > 0 ? new Set(viewer.blockedIds) : null,
  };
}

export const amountsOf = ({ terms }, { hours }) => priceHours(terms, hours);

/** Whether a listing, or the best of a group, passes the filters and takes the vehicle. */
export const suits = (offer, { filters, vehicle }) =>
  filters.every(({ passes }) => passes(offer)) && !(vehicle && vehicleMisfit(vehicle, offer));

/** All the checks that can be put to the best of a group as well as to one listing. */
export const mayAccept = (offer, criteria) =>
  suits(offer, criteria) &&
  (offer.instantBook || !criteria.needsInstantBook) &&
  isOpen(offer, criteria) &&
  amountsOf(offer, criteria).totalOre <= MAX_TOTAL_ORE;

export const isBlocked = (listing, { blockedIds }) => blockedIds?.has(listing.ownerId);

export const accepts = (listing, criteria) =>
  !isTaken(listing, criteria) && mayAccept(listing, criteria) && !isBlocked(listing, criteria);
