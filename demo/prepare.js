import { rm } from 'node:fs/promises';
import { startDemo } from './index.js';

const setState = (db, state) => db.query('update demo_setup set state = $1', [state]);

/** Nobody has used the data yet, since the demo opens only after seeding. Addresses stay. */
async function discardHalfSample({ db, standInDir }) {
  await rm(await standInDir(), { recursive: true, force: true });
  await db.tx((tx) =>
    tx.script(`
      alter table ledger disable trigger user;
      truncate users, idempotent_answers cascade;
      alter table ledger enable trigger user;
      update demo_setup set state = 'new'`),
  );
}

async function prepareAlone(store, { seed, log, progress }) {
  const { db } = store;
  const currentState = async () => (await db.one('select state from demo_setup')).state;
  if ((await currentState()) === 'seeding') {
    progress('The sample data was left unfinished, and is discarded.');
    await discardHalfSample(store);
  }
  const isNew = (await currentState()) === 'new';
  const demo = await startDemo({ db, log, dataDir: await store.standInDir() });
  try {
    await demo.product.features.gazetteer.ensureTowns();
    if (isNew && seed) {
      progress('Creating the sample neighbourhood…');
      await setState(db, 'seeding');
      await seed(demo);
    }
  } finally {
    await demo.close();
  }
  if (isNew) await setState(db, seed ? 'sample' : 'empty');
  return (await currentState()) === 'sample';
}

/**
 * Loads the towns and, in a new database, runs `seed`, on a private port so that nobody meets
 * half a sample. Tells whether the database holds the sample.
 */
export async function prepareDemo(store, options) {
  // Demos that share a PostgreSQL take turns; the embedded database has its folder's lock.
  const turn = await store.db.pool?.connect();
  try {
    await turn?.query("select pg_advisory_lock(hashtext('prepare demo'))");
    return await prepareAlone(store, options);
  } finally {
    turn?.release(true);
  }
}
