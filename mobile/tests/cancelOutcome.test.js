import { cancelOutcome } from '../components/bookings/cancelOutcome';

const REFUND = { kind: 'refund', state: 'done' };
const dispute = (state) => ({ kind: 'dispute', state });

test.each([
  ['driver', [], 6600, 'inFull'],
  ['driver', [], 600, 'feeOnly'],
  ['driver', [dispute('won')], 600, 'feeOnly'],
  ['driver', [REFUND], 5600, 'remainder'],
  ['driver', [REFUND], 600, 'remainder'],
  ['driver', [dispute('lost')], 0, 'remainder'],
  // The refund came while the dialog was open.
  ['driver', [], 5600, 'remainder'],
  ['owner', [], 6600, 'driverGets'],
  ['owner', [REFUND], 5600, 'remainder'],
])('the %s, after %j, is told of %d øre as %s', (role, money, refundOre, outcome) => {
  expect(cancelOutcome({ role, money, totalOre: 6600, feeOre: 600 }, refundOre)).toBe(outcome);
});
