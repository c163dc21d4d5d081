import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIVE_STATUSES, TRANSITIONS, allowedActions, nextTimedChange } from './booking.js';
import { cancellationRefundOre } from './refund.js';
import { DAY, HOUR } from './time.js';

const START = Date.parse('2027-06-15T08:00:00Z');
const SEEDED = { seed: 1, numRuns: 500 };

const roles = fc.constantFrom('driver', 'owner');
const instants = fc.integer({ min: START - 10 * DAY, max: START + 10 * DAY });
const bookings = fc
  .record({
    status: fc.constantFrom(...TRANSITIONS.flatMap(({ from, to }) => [from, to])),
    createdAt: fc.integer({ min: START - 10 * DAY, max: START }),
    end: fc.integer({ min: START + HOUR, max: START + 3 * DAY }),
    cancellationHours: fc.nat(168),
    rentOre: fc.integer({ min: 300, max: 1_000_000 }),
    feeOre: fc.nat(300_000),
    isRefundable: fc.boolean(),
  })
  .map((booking) => ({ ...booking, start: START, totalOre: booking.rentOre + booking.feeOre }));

const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);

test('left alone, every booking is over by its end, and none waits past its start', () => {
  holds(bookings, (booking) => {
    let { status } = booking;
    for (let change; (change = nextTimedChange({ ...booking, status })); status = change.to) {
      assert.ok(change.at <= (status === 'active' ? booking.end : booking.start));
    }
    assert.ok(!LIVE_STATUSES.includes(status));
  });
});

test('cancelling later never gives more back, and always gives the fee', () => {
  holds(bookings, roles, instants, fc.nat(DAY), (booking, role, now, delay) => {
    const [sooner, later] = [now, now + delay].map((at) =>
      cancellationRefundOre(booking, role, at),
    );
    assert.ok(booking.feeOre <= later && later <= sooner && sooner <= booking.totalOre);
  });
});

test('the rent is kept only when the driver cancels what the owner had confirmed', () => {
  holds(bookings, roles, instants, (booking, role, now) => {
    fc.pre(role === 'owner' || booking.status !== 'confirmed');
    assert.equal(cancellationRefundOre(booking, role, now), booking.totalOre);
  });
});

test('a booking offers at most one way to ask for or give the money back', () => {
  holds(bookings, roles, instants, (booking, role, now) => {
    const ways = allowedActions(booking, role, now).filter((action) =>
      ['cancel', 'refund', 'claim'].includes(action),
    );
    assert.ok(ways.length <= (now < booking.end + DAY || ways.includes('cancel') ? 1 : 0));
  });
});
