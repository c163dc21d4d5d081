import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { launch, launchServer, newFolder } from '../testing/commands.js';
import { clusterUrl, createDatabase } from '../testing/database.js';
import { createWorld, stay } from '../testing/world.js';

test("reconcile passes on a demo's own books, and exits 1 once they are gone", async () => {
  const env = {
    PORT: '0',
    DATA_DIR: newFolder(),
    ...(clusterUrl && { DEMO_DATABASE_URL: await createDatabase() }),
  };
  const demo = await launchServer(['demo', '--empty', '--no-web'], env);
  const world = createWorld(demo.url);
  await world.setClock('2040-02-01 12:00');
  const space = await world.space(await world.owner());
  await world.book(await world.driver(), space, stay('2040-02-02 10:00', '2040-02-02 13:00'));
  await world.setClock('2040-02-04 12:00');
  await demo.stop();

  const agreed = await launch(['reconcile', '--demo'], env).ended;
  assert.equal(agreed.code, 0, agreed.output);
  assert.match(
    agreed.output,
    /charges: 1, refunds: 0, transfers: 1, disputes: 0\nDifferences: 0\n/,
  );

  const books = (await readdir(env.DATA_DIR)).find((name) => name.startsWith('stripe-'));
  await rm(path.join(env.DATA_DIR, books), { recursive: true });
  const differing = await launch(['reconcile', '--demo', '--json'], env).ended;
  assert.equal(differing.code, 1);
  assert.deepEqual(
    JSON.parse(differing.output).differences.map(({ problem, ledgerOre }) => [problem, ledgerOre]),
    [
      ['not_at_stripe', 6600],
      ['not_at_stripe', 6000],
    ],
  );
});
