import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, osloClock, osloDay, osloInstant, parseInstant, toIso } from './time.js';

const SEEDED = { seed: 1, numRuns: 2000 };
const INTL = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Oslo',
  dateStyle: 'short',
  timeStyle: 'short',
});

// The last week of March or October, and any other day, through the years of the EU rule.
const minutes = fc
  .tuple(
    fc.integer({ min: 2000, max: 2090 }),
    fc.constantFrom(2, 9, 0, 6),
    fc.integer({ min: 24 * 1440, max: 33 * 1440 }),
  )
  .map(([year, month, minute]) => Date.UTC(year, month) + minute * MINUTE);

test("Oslo's clock agrees with Intl", () => {
  const agrees = (ms) => {
    const [date, hours, minute] = INTL.format(ms).split(/[ :]/);
    assert.deepEqual(osloClock(ms), {
      date,
      weekday: new Date(date).getUTCDay(),
      minute: hours * 60 + Number(minute),
    });
  };
  fc.assert(fc.property(minutes, agrees), SEEDED);
});

test('a reading of the clock leads back to its instant, or to the first of two', () => {
  const leadsBack = (ms) => {
    const { date, minute } = osloClock(ms);
    const isSecond = INTL.format(ms - HOUR) === INTL.format(ms);
    assert.equal(osloInstant(date, minute), isSecond ? ms - HOUR : ms);
  };
  fc.assert(fc.property(minutes, leadsBack), SEEDED);
});

test('spring skips an hour and autumn repeats one', () => {
  const hoursOf = (date) => (osloDay(date).end - osloDay(date).start) / HOUR;
  assert.equal(osloInstant('2027-03-28', 150), null);
  assert.equal(toIso(osloInstant('2027-10-31', 150)), '2027-10-31T00:30:00.000Z');
  assert.deepEqual(['2027-03-28', '2027-06-15', '2027-10-31'].map(hoursOf), [23, 24, 25]);
});

test('an instant needs a real date and an offset', () => {
  assert.equal(parseInstant('2027-06-15T10:00+02:00'), Date.UTC(2027, 5, 15, 8));
  for (const bad of [
    '2027-02-30T10:00:00Z',
    '2027-06-15T10:00:00',
    '2027-06-15',
    '2027-06-15T24:00Z',
    5,
  ]) {
    assert.equal(parseInstant(bad), null, bad);
  }
});
