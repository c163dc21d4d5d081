import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startDemo } from '../demo/index.js';
import { createLog } from '../server/log.js';
import { openTestDatabase } from './database.js';
import { checkStripeRequests } from './stripeSchemas.js';
import { createWorld } from './world.js';

/**
 * The real server on a database of its own, closed when the test file ends, with its clock
 * stopped at `now`. Gives a world, with `db`, `product` and `standIn` for looking inside.
 */
export async function startTestServer({ now = '2027-02-01 12:00', ...options } = {}) {
  const log = options.log ?? createLog(process.env.LOG_LEVEL ?? 'error');
  const db = await openTestDatabase(log);
  const demo = await startDemo({ db, ...options, log });
  after(async () => {
    await demo.close();
    await db.close();
  });
  checkStripeRequests(demo.standIn);
  const world = createWorld(demo.url);
  await world.setClock(now);
  return { ...world, db, product: demo.product, standIn: demo.standIn };
}

/** Asserts that an answer from `send` is this refusal, with these `fields` if any are given. */
export async function assertRefused(pendingAnswer, status, code, fields) {
  const answer = await pendingAnswer;
  assert.deepEqual(
    [answer.status, answer.body.error?.code],
    [status, code],
    JSON.stringify(answer.body),
  );
  if (fields) assert.deepEqual(answer.body.error.fields, fields);
}
