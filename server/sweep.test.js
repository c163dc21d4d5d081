import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLog } from './log.js';
import { createSweep } from './sweep.js';

test('settling waits for work that a timed round makes meanwhile', async () => {
  const sweep = createSweep({ clock: { now: () => new Date() }, log: createLog('error') });
  const due = { refunds: 0, cancellations: 1 };
  let hasTicked = false;
  sweep.add('refund', async () => {
    const count = due.refunds;
    due.refunds = 0;
    return count;
  });
  sweep.add('let the timer tick', async () => {
    if (!hasTicked) sweep.nudge();
    hasTicked = true;
    await nextTurn();
    return 0;
  });
  sweep.add('cancel', async () => {
    const count = due.cancellations;
    Object.assign(due, { refunds: due.refunds + count, cancellations: 0 });
    return count;
  });
  await sweep.settle();
  assert.deepEqual(due, { refunds: 0, cancellations: 0 });
});
