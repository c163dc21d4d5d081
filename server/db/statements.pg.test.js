import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const world = await startTestServer();

test("a running server misses one request at most when a newer one's migration adds a column", async () => {
  const driver = await world.driver();
  const readOnManyConnections = () =>
    Promise.all(Array.from({ length: 30 }, () => driver.get('/api/vehicles')));
  const before = await readOnManyConnections();
  await readOnManyConnections();
  await world.product.db.script('alter table vehicles add column colour text');
  const { status } = await driver.send('GET', '/api/vehicles');
  assert.ok([200, 503].includes(status), `answered ${status}`);
  assert.deepEqual(await readOnManyConnections(), before);
});
