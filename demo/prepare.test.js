import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../server/log.js';
import { newFolder } from '../testing/commands.js';
import { clusterUrl, createDatabase } from '../testing/database.js';
import { createWorld } from '../testing/world.js';
import { prepareDemo } from './prepare.js';
import { openDemoStore } from './store.js';

test('a sample that was cut short is made again from nothing, and a whole one is left alone', async (t) => {
  const log = createLog('error');
  const databaseUrl = clusterUrl && (await createDatabase());
  const store = await openDemoStore({ dataDir: newFolder(), databaseUrl }, log);
  t.after(() => store.close());
  const prepare = (seed) => prepareDemo(store, { seed, log, progress: () => {} });

  const cutShort = async ({ url }) => {
    await createWorld(url).owner('Half');
    throw new Error('cut short');
  };
  await assert.rejects(prepare(cutShort), /cut short/);
  assert.equal(await prepare(({ url }) => createWorld(url).owner('Whole')), true);
  assert.equal(await prepare(cutShort), true);
  assert.deepEqual(await store.db.query('select display_name from users'), [
    { displayName: 'Whole' },
  ]);
  await assert.rejects(store.db.query('truncate ledger'), /append-only/);
});
