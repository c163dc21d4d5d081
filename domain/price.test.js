import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { priceStay } from './price.js';
import { HOUR, MINUTE, osloInstant } from './time.js';

const amounts = (priceOrePerHour, stay) =>
  Object.values(priceStay({ priceOrePerHour, platformFeePct: 10 }, stay));

test('rent is by the started hour, and the fee rounds half up', () => {
  const cases = fc.tuple(fc.nat(100_000), fc.nat(3000), fc.integer({ min: 15, max: 31 * 1440 }));
  const isExact = ([priceOrePerHour, basisPoints, minutes]) => {
    const terms = { priceOrePerHour, platformFeePct: basisPoints / 100 };
    const rent = BigInt(priceOrePerHour) * ((BigInt(minutes) + 59n) / 60n);
    const tenThousandths = rent * BigInt(basisPoints);
    const fee = tenThousandths / 10_000n + (tenThousandths % 10_000n >= 5000n ? 1n : 0n);
    assert.deepEqual(
      Object.values(priceStay(terms, { start: 0, end: minutes * MINUTE })),
      [rent, fee, rent + fee].map(Number),
    );
  };
  fc.assert(fc.property(cases, isExact), { seed: 4, numRuns: 2000 });
  assert.deepEqual(amounts(1995, { start: 0, end: HOUR }), [1995, 200, 2195]);
  assert.deepEqual(amounts(0, { start: 0, end: HOUR }), [0, 0, 0]);
});

test('a night over a clock change is billed by the hours that pass', () => {
  const night = (from, to) => ({ start: osloInstant(from, 18 * 60), end: osloInstant(to, 9 * 60) });
  assert.deepEqual(amounts(2000, night('2027-03-27', '2027-03-28')), [28000, 2800, 30800]);
  assert.deepEqual(amounts(2000, night('2027-10-30', '2027-10-31')), [32000, 3200, 35200]);
});
