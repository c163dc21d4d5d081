import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDemo } from '../demo/index.js';
import { openDemoStore } from '../demo/store.js';
import { createLog } from '../server/log.js';
import { launch, newFolder } from '../testing/commands.js';
import { clusterUrl, createDatabase } from '../testing/database.js';
import { movedAtStripe } from '../testing/stripeBooks.js';
import { createWorld, oslo, stay } from '../testing/world.js';

const [dataDir, databaseUrl] = [newFolder(), clusterUrl && (await createDatabase())];
const env = { DATA_DIR: dataDir, DEMO_DATABASE_URL: databaseUrl };
const payments = (...args) => launch(['payments', ...args, '--demo'], env).ended;

/** Runs the demo on the commands' data for as long as `work` takes. */
async function withDemo(reading, work) {
  const log = createLog('error');
  const { db, standInDir, close } = await openDemoStore({ dataDir, databaseUrl }, log);
  const stoppedAt = Date.parse(oslo(reading));
  const demo = await startDemo({ db, log, stoppedAt, dataDir: await standInDir() });
  try {
    return await work(createWorld(demo.url), demo.standIn);
  } finally {
    await demo.close();
    await close();
  }
}

async function failedRefund(world, standIn) {
  const [driver, space] = [await world.driver(), await world.space(await world.owner())];
  const booking = await world.book(driver, space, stay('2040-02-01 13:00', '2040-02-01 16:00'));
  await driver.post(`/api/bookings/${booking.id}/cancel`);
  await standIn.settleRefund({ id: (await standIn.books()).refunds.at(-1).id, status: 'failed' });
  return booking;
}

test('the operator finds two failed refunds, retries one and repays the other by hand', async () => {
  const [retried, repaid] = await withDemo('2040-02-01 12:00', async (...demo) => [
    await failedRefund(...demo),
    await failedRefund(...demo),
  ]);
  const { output } = await payments('list');
  for (const { payment } of [retried, repaid]) {
    assert.match(output, new RegExp(`${payment.id}.*refund_failed.*600.*2040-02-01`));
  }

  assert.equal((await payments('retry', ` ${retried.payment.id.toUpperCase()}`)).code, 0);
  assert.equal((await payments('repaid', repaid.payment.id)).code, 0);
  for (const [args, message] of [
    [['repaid', retried.payment.id], /no failed refund/],
    [['retry', retried.id], /No paid payment has that id/],
    [['retry', retried.payment.processorIntentId], /payment: invalid/],
  ]) {
    const refused = await payments(...args);
    assert.equal(refused.code, 1);
    assert.match(refused.output, message);
  }

  const moved = await withDemo('2040-02-03 12:00', (world, standIn) =>
    Promise.all([retried, repaid].map((booking) => movedAtStripe(standIn, booking))),
  );
  assert.deepEqual(moved, [
    { refunds: [600, 600], transfers: [6000] },
    { refunds: [600], transfers: [6000] },
  ]);
  assert.deepEqual(await payments('list'), { code: 0, output: 'Nothing needs a person.\n' });
});
