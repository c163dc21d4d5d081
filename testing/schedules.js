// fast-check values for schedules and stays, on a coarse grid so that their edges often meet.
import fc from 'fast-check';
import { HOUR, MINUTE, addDays, osloInstant } from '../domain/time.js';
import { ALWAYS_OPEN } from './world.js';

/** Fridays: before an ordinary weekend, and before each of the year's two clock changes. */
export const FRIDAYS = ['2027-02-05', '2027-03-26', '2027-10-29'];

export const sometimes = (arbitrary, otherwise, odds = 3) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: odds });

const edge = fc.constantFrom(0, 60, 120, 150, 180, 240, 480, 1080, 1380);
const weekday = fc.constantFrom(5, 6, 0, 0, 1, 3);

const window = fc
  .record({ weekday, startMinute: edge, endMinute: fc.oneof(edge, fc.constant(1440)) })
  .filter(({ startMinute, endMinute }) => startMinute !== endMinute);

/** An interval in milliseconds, from noon on that Friday, and often near Sunday's small hours. */
export function intervalAfter(friday, hours) {
  const noon = osloInstant(friday, 720);
  const halfHours = fc.oneof(
    fc.integer({ min: 0, max: 160 }),
    fc.integer({ min: 68, max: 82 }),
    fc.constantFrom(0, 1),
  );
  return fc.tuple(halfHours, fc.constantFrom(...hours)).map(([steps, length]) => {
    const start = noon + steps * 30 * MINUTE;
    return { start, end: start + length * HOUR };
  });
}

export const stayAfter = (friday) => intervalAfter(friday, [0.25, 0.5, 1, 1, 2, 3, 7, 19, 30, 200]);

/** A space's schedule and terms. */
export const spaceAfter = (friday) =>
  fc.record({
    windows: fc.oneof(fc.constant(ALWAYS_OPEN), fc.array(window, { maxLength: 8, size: 'max' })),
    openPeriods: fc.array(intervalAfter(friday, [0.5, 0.501, 1, 6, 24, 300]), { maxLength: 2 }),
    blockedDates: sometimes(
      fc.integer({ min: 0, max: 4 }).map((days) => [addDays(friday, days)]),
      [],
    ),
    priceOrePerHour: fc.constantFrom(0, 1995, 2000, 2000, 100_000),
    instantBook: sometimes(fc.constant(false), true),
    hasCharger: fc.boolean(),
    maxLengthCm: sometimes(fc.constantFrom(449, 450, 500), null),
    maxHeightCm: sometimes(fc.constantFrom(159, 160, 200), null),
  });
