import { freeIntervals } from '../../domain/availability.js';
import { toIsoInterval } from '../../domain/intervals.js';
import { MAX_RADIUS_KM } from '../../domain/schemas/search.js';
import { APPROVAL_NOTICE, stayFaults } from '../../domain/stay.js';
import { HOUR, MINUTE, toIso } from '../../domain/time.js';
import { vehicleMisfit } from '../../domain/vehicle.js';
import {
  accepts,
  amountsOf,
  criteriaOf,
  filtersOf,
  isBlocked,
  mayAccept,
  standsAgainst,
  suits,
} from './criteria.js';
import { walkArea } from './find.js';
import { gapOfKm, metresOfGap } from './sphere.js';

const PER_KIND = 3;
const MAX_SHIFT = 3 * HOUR;
// Working out a space's free hours is slow beside the other checks, so only the nearest get it.
const CALENDARS_READ = 100;

/** The nearest spaces of others that a looser search finds, and for which `misses` holds. */
function foundByLooser(catalogue, looser, misses, after = null) {
  const criteria = criteriaOf(looser);
  const hits = walkArea(catalogue, looser, {
    limit: PER_KIND,
    after,
    mayTake: (best) => mayAccept(best, criteria),
    takes: (row) =>
      misses(row) && accepts(row, criteria) && row.listing.ownerId !== looser.viewer.id,
  });
  return hits.map((hit) => ({ ...hit, amounts: amountsOf(hit.row, criteria) }));
}

function furtherAway(catalogue, search) {
  const edge = { cost: 0, gap: gapOfKm(search.radiusKm), seq: Infinity };
  const wider = { ...search, radiusKm: MAX_RADIUS_KM };
  return foundByLooser(catalogue, wider, () => true, edge).map((item) => {
    const metres = metresOfGap(item.gap);
    const extraM = Math.ceil(metres - search.radiusKm * 1000);
    const radiusKm = Math.min(Math.ceil((metres + 1) / 100) / 10, MAX_RADIUS_KM);
    return { ...item, miss: { reason: 'further', extraM, change: { radiusKm } } };
  });
}

function tooSmall(catalogue, search) {
  if (!search.vehicle) return [];
  const misfitOf = (row) => vehicleMisfit(search.vehicle, row);
  return foundByLooser(catalogue, { ...search, vehicle: null }, misfitOf).map((item) => {
    const { code, sizeCm, limitCm } = misfitOf(item.row);
    const miss = { reason: code, shortCm: sizeCm - limitCm, sizeCm, limitCm, change: null };
    return { ...item, miss };
  });
}

const without = (filters) => Object.fromEntries(filters.map(({ name }) => [name, null]));

function filteredOut(catalogue, search) {
  const { marketplaceId } = search;
  const filters = filtersOf(search);
  if (marketplaceId) {
    const passes = (row) => row.listing.marketplaceId === marketplaceId;
    filters.push({ name: 'marketplaceId', passes });
  }
  if (filters.length === 0) return [];
  const looser = { ...search, ...without(filters) };
  const isExcluded = (row) => filters.some(({ passes }) => !passes(row));
  return foundByLooser(catalogue, looser, isExcluded).map((item) => {
    const failed = filters.filter(({ passes }) => !passes(item.row));
    const change = without(failed);
    return { ...item, miss: { reason: 'filter', filters: Object.keys(change), change } };
  });
}

const asWindow = ({ start, end }) => ({ weekday: 0, startMinute: start, endMinute: end });

/** When a listing is free around the stay, in whole minutes. */
function freeAround(listing, criteria) {
  const { stay, now } = criteria;
  const earliest = listing.instantBook ? Math.min(now, stay.start) : now + APPROVAL_NOTICE;
  const range = { start: Math.max(stay.start - MAX_SHIFT, earliest), end: stay.end + MAX_SHIFT };
  const schedule = { windows: listing.week.map(asWindow), openPeriods: listing.periods };
  const taken = listing.holds.filter((hold) => standsAgainst(hold, criteria));
  for (let i = 0; i < listing.closed.length; i += 2) {
    taken.push({ start: listing.closed[i], end: listing.closed[i + 1] });
  }
  return freeIntervals(schedule, taken, range).map(({ start, end }) => ({
    start: Math.ceil(start / MINUTE) * MINUTE,
    end: Math.floor(end / MINUTE) * MINUTE,
  }));
}

/** The stays that one free interval could give instead: a shorter one, or the same one moved. */
function staysWithin(free, stay) {
  const length = stay.end - stay.start;
  const isLater = free.start > stay.start;
  const [reason, at] = isLater ? ['free_from', free.start] : ['free_until', free.end];
  const shorter = isLater ? { start: at, end: stay.end } : { start: stay.start, end: at };
  const moved = isLater ? { start: at, end: at + length } : { start: at - length, end: at };
  const shift = Math.abs(moved.start - stay.start);
  return [shorter, moved]
    .filter(({ start, end }) => start >= free.start && end <= free.end && end - start >= length / 2)
    .map((times) => ({ reason, at, shift, times }));
}

function otherTimeFor(hit, search, criteria) {
  const options = freeAround(hit.row.listing, criteria)
    .flatMap((free) => staysWithin(free, criteria.stay))
    .sort((a, b) => a.shift - b.shift);
  for (const { reason, at, shift, times } of options) {
    if (shift === 0 || stayFaults(times, search.now)) continue;
    const changed = criteriaOf({ ...search, ...times });
    if (!accepts(hit.row, changed)) continue;
    const miss = { reason, at: toIso(at), change: toIsoInterval(times) };
    return { ...hit, amounts: amountsOf(hit.row, changed), miss };
  }
  return null;
}

function atOtherTimes(catalogue, search) {
  const criteria = criteriaOf(search);
  const hits = walkArea(catalogue, search, {
    limit: CALENDARS_READ,
    mayTake: (best) => suits(best, criteria),
    takes: (row) =>
      suits(row, criteria) &&
      !accepts(row, criteria) &&
      !isBlocked(row, criteria) &&
      row.listing.ownerId !== search.viewer.id,
  });
  const items = [];
  for (const hit of hits) {
    const item = otherTimeFor(hit, search, criteria);
    if (item && items.push(item) === PER_KIND) break;
  }
  return items;
}

/** The nearest spaces that a search misses in one way only, each with the way and its remedy. */
export function findNearMisses(catalogue, search) {
  const kinds = [atOtherTimes, furtherAway, filteredOut, tooSmall];
  const items = kinds.flatMap((find) => find(catalogue, search));
  return { items: items.sort((a, b) => a.gap - b.gap), nextCursor: null };
}
