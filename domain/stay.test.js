import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leavesTimeToApprove, stayFaults } from './stay.js';
import { MINUTE } from './time.js';
import { vehicleMisfit } from './vehicle.js';

const between = (start, end) => ({ start: start * MINUTE, end: end * MINUTE });
const [DAYS_31, WEEKS_12] = [31 * 1440, 84 * 1440];

test("a stay's limits hold to the minute", () => {
  for (const [start, end, faults] of [
    [-5, 10, null],
    [-6, 60, { start: 'in_past' }],
    [0, 14, { end: 'stay_too_short' }],
    [60, 60, { end: 'before_start' }],
    [0.5, 60, { start: 'whole_minutes' }],
    [0, DAYS_31, null],
    [0, DAYS_31 + 1, { end: 'stay_too_long' }],
    [WEEKS_12 - 60, WEEKS_12, null],
    [WEEKS_12 - 60, WEEKS_12 + 1, { end: 'too_far_ahead' }],
  ]) {
    assert.deepEqual(stayFaults(between(start, end), 0), faults, `${start} to ${end}`);
  }
  assert.deepEqual(
    [29, 30].map((start) => leavesTimeToApprove(between(start, 90), 0)),
    [false, true],
  );
});

test('a vehicle fits up to each limit that is set', () => {
  const van = { lengthCm: 500, heightCm: 210 };
  assert.equal(vehicleMisfit(van, { maxLengthCm: 500, maxHeightCm: null }), null);
  assert.deepEqual(vehicleMisfit(van, { maxHeightCm: 200 }), {
    code: 'vehicle_too_high',
    sizeCm: 210,
    limitCm: 200,
  });
  assert.equal(vehicleMisfit(van, { maxLengthCm: 499 }).code, 'vehicle_too_long');
});
