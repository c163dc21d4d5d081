import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';
import fc from 'fast-check';
import { normaliseWindows } from './availability.js';
import {
  WEEK_PRESETS,
  dateRuns,
  datesIn,
  joinNights,
  presetOf,
  setDays,
  windowsOn,
  withDates,
  withTodayBlocked,
  withoutDates,
} from './schedule.js';

const anyWindow = fc
  .record({
    weekday: fc.nat(6),
    startMinute: fc.nat(23).map((hour) => hour * 60),
    endMinute: fc.nat(24).map((hour) => hour * 60),
  })
  .filter((window) => window.startMinute !== window.endMinute);

test('opening stored hours in the editor and saving them changes nothing', () => {
  const unchanged = (windows) => {
    const stored = normaliseWindows(windows);
    assert.deepEqual(normaliseWindows(joinNights(stored)), stored);
  };
  fc.assert(fc.property(fc.array(anyWindow, { maxLength: 8 }), unchanged), {
    seed: 1,
    numRuns: 500,
  });
});

test('a preset is known again, and reads the same, after it has been stored', () => {
  for (const [name, windows] of Object.entries(WEEK_PRESETS)) {
    const stored = normaliseWindows(windows);
    assert.equal(presetOf(stored), name);
    assert.deepEqual(windowsOn(joinNights(stored), 6), windowsOn(windows, 6));
  }
  assert.equal(presetOf([]), undefined);
});

test('a day’s hours replace those of the days it is copied to', () => {
  const week = setDays(WEEK_PRESETS.weekends, [1, 6], windowsOn(WEEK_PRESETS.nights, 3));
  assert.deepEqual(week, [
    { weekday: 0, startMinute: 0, endMinute: 1440 },
    { weekday: 1, startMinute: 1080, endMinute: 480 },
    { weekday: 6, startMinute: 1080, endMinute: 480 },
  ]);
});

test('dates are blocked and freed by range, across a clock change and a month’s end', () => {
  const easter = { first: '2027-03-27', last: '2027-04-01' };
  assert.equal(datesIn(easter).length, 6);
  const blocked = withDates(['2027-03-28', '2027-04-02'], easter);
  assert.deepEqual(dateRuns(withoutDates(blocked, { first: '2027-03-29', last: '2027-03-30' })), [
    { first: '2027-03-27', last: '2027-03-28' },
    { first: '2027-03-31', last: '2027-04-02' },
  ]);
});

test('half an hour past Oslo’s midnight, today is the new day in any device’s zone', () => {
  for (const zone of ['Europe/Oslo', 'America/Los_Angeles', 'Asia/Tokyo']) {
    process.env.TZ = zone;
    const blocked = withTodayBlocked(['2027-07-13', '2027-07-20'], '2027-07-13T22:30:00Z');
    assert.deepEqual(blocked, ['2027-07-14', '2027-07-20']);
  }
});
