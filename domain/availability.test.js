import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freeIntervals, isOpenFor, normaliseWindows, openIntervals } from './availability.js';
import { toIsoInterval } from './intervals.js';
import { DAY, MINUTE, osloClock, osloDate, osloDay, osloInstant } from './time.js';

const STEP = 30;
const halfHours = (min, max) => fc.integer({ min, max }).map((count) => count * STEP);

const windows = fc.array(
  fc.record({ weekday: fc.nat(6), startMinute: halfHours(0, 47), endMinute: halfHours(0, 48) }),
  { maxLength: 8 },
);

/** A schedule and bookings over the nine days from `start`. */
function sceneFrom(start) {
  const instant = halfHours(0, 9 * 48).map((minute) => start + minute * MINUTE);
  const intervals = fc.array(fc.record({ start: instant, end: instant }), { maxLength: 3 });
  return fc.record({
    range: fc.constant({ start, end: start + 9 * DAY }),
    schedule: fc.record({
      windows,
      openPeriods: intervals,
      blockedDates: fc.array(instant.map(osloDate), { maxLength: 2 }),
    }),
    taken: intervals,
  });
}

const holds = (intervals, ms) => intervals.some(({ start, end }) => start <= ms && ms < end);

function isInWindow({ weekday, startMinute, endMinute }, clock) {
  const hasStarted = clock.weekday === weekday && clock.minute >= startMinute;
  if (startMinute <= endMinute) return hasStarted && clock.minute < endMinute;
  return hasStarted || (clock.weekday === (weekday + 1) % 7 && clock.minute < endMinute);
}

test('an instant is free exactly when its wall-clock reading is open and it is not taken', () => {
  const scenes = fc
    .constantFrom('2027-03-24', '2027-10-27', '2027-12-28')
    .chain((date) => sceneFrom(Date.parse(date)));
  const agrees = ({ range, schedule, taken }) => {
    const free = freeIntervals(schedule, taken, range);
    assert.ok(free.every((interval, i) => i === 0 || free[i - 1].end < interval.start));
    for (let ms = range.start; ms < range.end; ms += STEP * MINUTE) {
      const clock = osloClock(ms);
      const isOffered =
        schedule.windows.some((w) => isInWindow(w, clock)) || holds(schedule.openPeriods, ms);
      assert.equal(
        holds(free, ms),
        isOffered && !schedule.blockedDates.includes(clock.date) && !holds(taken, ms),
      );
    }
  };
  fc.assert(fc.property(scenes, agrees), { seed: 2, numRuns: 300 });
});

test('stored windows open the same hours as typed ones, and none runs overnight', () => {
  const range = { start: Date.parse('2027-03-20'), end: Date.parse('2027-04-05') };
  const keepsHours = (typed) => {
    const stored = normaliseWindows(typed);
    assert.ok(stored.every((window) => window.startMinute < window.endMinute));
    assert.deepEqual(
      openIntervals({ windows: stored }, range),
      openIntervals({ windows: typed }, range),
    );
  };
  fc.assert(fc.property(windows, keepsHours), { seed: 3 });
});

test('a window keeps its wall-clock hours on the days that the clocks change', () => {
  const sunday = { windows: [{ weekday: 0, startMinute: 480, endMinute: 960 }] };
  const openOn = (date) => openIntervals(sunday, osloDay(date)).map(toIsoInterval);
  assert.deepEqual(openOn('2027-03-28'), [
    { start: '2027-03-28T06:00:00.000Z', end: '2027-03-28T14:00:00.000Z' },
  ]);
  assert.deepEqual(openOn('2027-10-31'), [
    { start: '2027-10-31T07:00:00.000Z', end: '2027-10-31T15:00:00.000Z' },
  ]);
});

test('windows join across midnight and the end of the week', () => {
  const night = { windows: normaliseWindows([{ weekday: 6, startMinute: 1080, endMinute: 540 }]) };
  const until = (minute) => ({
    start: osloInstant('2027-02-06', 1080),
    end: osloInstant('2027-02-07', minute),
  });
  assert.equal(night.windows.length, 2);
  assert.deepEqual(
    [isOpenFor(night, until(540)), isOpenFor(night, until(555)), isOpenFor({}, until(540))],
    [true, false, false],
  );
});
