import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOpenFor } from '../../domain/availability.js';
import { OSLO_CENTRE, distanceM } from '../../domain/geo.js';
import { overlaps } from '../../domain/intervals.js';
import { MAX_TOTAL_ORE, priceStay } from '../../domain/price.js';
import { leavesTimeToApprove } from '../../domain/stay.js';
import { osloInstant } from '../../domain/time.js';
import { vehicleMisfit } from '../../domain/vehicle.js';
import { FRIDAYS, sometimes, spaceAfter, stayAfter } from '../../testing/schedules.js';
import { createCatalogue } from './catalogue.js';
import { findSpaces } from './find.js';
import { toListing } from './listing.js';

const SPACES = 1500;
const viewer = { id: 'viewer', marketplaceIds: ['joined'], blockedIds: ['blocked'] };

/** Spaces in one strip of the map have the same schedule and terms, so whole nodes get ruled out. */
function drawSpaces(friday, seed) {
  const strips = fc.sample(spaceAfter(friday), { seed, numRuns: 12 });
  const space = fc.record({
    north: fc.noBias(fc.integer({ min: 0, max: 1199 })),
    east: fc.noBias(fc.integer({ min: 0, max: 300 })),
    exception: sometimes(spaceAfter(friday), null, 20),
    ownerId: sometimes(fc.constantFrom('viewer', 'blocked'), 'owner'),
    marketplaceId: fc.constantFrom('open', 'open', 'open too', 'joined', 'foreign'),
    platformFeePct: fc.constantFrom(0, 10, 10, 12.25),
    slots: fc.array(stayAfter(friday), { maxLength: 2 }),
  });
  return fc.sample(space, { seed, numRuns: SPACES }).map((drawn, seq) => {
    const fields = drawn.exception ?? strips[Math.floor(drawn.north / 100)];
    return {
      ...drawn,
      ...fields,
      id: `${seq}`,
      seq,
      lat: OSLO_CENTRE.lat + drawn.north / 20_000,
      lon: OSLO_CENTRE.lon + drawn.east / 20_000,
      isPublic: drawn.marketplaceId.startsWith('open'),
      windowsJson: JSON.stringify(fields.windows),
      slots: drawn.slots.map((slot) => ({ ...slot, heldUntil: null })),
      photoIds: [],
    };
  });
}

const searchAfter = (friday) =>
  fc.record({
    stay: stayAfter(friday),
    north: fc.integer({ min: -200, max: 1400 }),
    radiusKm: fc.constantFrom(1, 3, 10),
    order: fc.constantFrom('distance', 'total'),
    limit: fc.constantFrom(5, 50),
    vehicle: sometimes(fc.constant({ lengthCm: 450, heightCm: 160 }), null, 1),
    hasCharger: sometimes(fc.constant(true), false),
    maxPriceOrePerHour: sometimes(fc.constant(1995), undefined),
    marketplaceId: sometimes(fc.constantFrom('open too', 'joined', 'foreign'), undefined),
  });

function byTheRules(spaces, search) {
  const away = (space) => distanceM(space, search.centre);
  const cost = (space) => (search.order === 'total' ? priceStay(space, search).totalOre : 0);
  return spaces
    .filter(
      (space) =>
        away(space) <= search.radiusKm * 1000 &&
        space.marketplaceId !== 'foreign' &&
        space.marketplaceId === (search.marketplaceId ?? space.marketplaceId) &&
        space.ownerId !== 'blocked' &&
        (space.hasCharger || !search.hasCharger) &&
        !(space.priceOrePerHour > search.maxPriceOrePerHour) &&
        !(search.vehicle && vehicleMisfit(search.vehicle, space)) &&
        (space.instantBook || leavesTimeToApprove(search, search.now)) &&
        priceStay(space, search).totalOre <= MAX_TOTAL_ORE &&
        !space.slots.some((slot) => overlaps(slot, search)) &&
        isOpenFor(space, search),
    )
    .sort((a, b) => cost(a) - cost(b) || away(a) - away(b) || a.seq - b.seq);
}

function allPages(catalogue, search, cursor) {
  const { items, nextCursor } = findSpaces(catalogue, { ...search, cursor });
  const ids = items.map(({ row }) => row.listing.id);
  return nextCursor ? [...ids, ...allPages(catalogue, search, nextCursor)] : ids;
}

/** Grows a catalogue from south to north, then edits a third of it and removes a fifth. */
function wearIn(catalogue, first, second) {
  const spaces = new Map();
  const change = (id, space) => {
    catalogue.replace([id], space ? [toListing(space)] : []);
    spaces.set(id, space);
  };
  for (const space of first.toSorted((a, b) => a.lat - b.lat)) change(space.id, space);
  for (const space of second.filter(({ seq }) => seq % 3 === 0)) change(space.id, space);
  for (const { id } of first.filter(({ seq }) => seq % 5 === 0)) change(id, null);
  return [...spaces.values()].filter(Boolean);
}

for (const [seed, friday] of FRIDAYS.entries()) {
  test(`a much edited catalogue pages through what the rules give, from ${friday}`, () => {
    const catalogue = createCatalogue();
    const spaces = wearIn(catalogue, drawSpaces(friday, seed), drawSpaces(friday, seed + 10));
    let found = 0;
    const agrees = ({ stay, north, ...options }) => {
      const centre = { lat: OSLO_CENTRE.lat + north / 20_001, lon: OSLO_CENTRE.lon - 0.00123 };
      const search = { ...options, ...stay, centre, viewer, now: osloInstant(friday, 720) };
      const expected = byTheRules(spaces, search).map((space) => space.id);
      assert.deepEqual(allPages(catalogue, search), expected);
      found += expected.length;
    };
    fc.assert(fc.property(searchAfter(friday), agrees), { seed, numRuns: 100 });
    assert.ok(found > 2000, `only ${found} spaces were found`);
  });
}
