import { deriveTown } from './derive.js';
import { ensureTowns } from './towns.js';

const BATCH_SIZE = 2000;

// A file without the area names leaves those that an earlier file gave.
const UPSERT = `
  insert into addresses as a select * from json_populate_recordset(null::addresses, $1::json)
  on conflict (town, street, number, letter) do update
  set postcode = excluded.postcode, lat = excluded.lat, lon = excluded.lon,
    municipality = coalesce(excluded.municipality, a.municipality),
    neighbourhood = coalesce(excluded.neighbourhood, a.neighbourhood),
    settlement = coalesce(excluded.settlement, a.settlement)
  where a is distinct from excluded`;

/** One statement cannot write a row twice, so within a batch the last of an address wins. */
async function* inBatches(addresses) {
  let batch = new Map();
  for await (const address of addresses) {
    const { town, street, number, letter } = address;
    batch.set(`${town}\n${street}\n${number}${letter}`, address);
    if (batch.size < BATCH_SIZE) continue;
    yield [...batch.values()];
    batch = new Map();
  }
  yield [...batch.values()];
}

/** Reads the next batch while the database writes the last. Gives the post towns written to. */
async function writeAddresses(tx, addresses) {
  const towns = new Set();
  const batches = inBatches(addresses);
  let next = await batches.next();
  try {
    while (!next.done) {
      for (const { town } of next.value) towns.add(town);
      [, next] = await Promise.all([
        tx.query(UPSERT, [JSON.stringify(next.value)]),
        batches.next(),
      ]);
    }
  } finally {
    await batches.return();
  }
  return towns;
}

/**
 * Adds or updates addresses from any iterable, and derives their places, in one transaction.
 * With `replace`, all other addresses go.
 */
export async function storeAddresses(db, addresses, { replace = false, onTown } = {}) {
  await ensureTowns(db);
  await db.tx(async (tx) => {
    await tx.query('update gazetteer_state set revision = revision + 1');
    if (replace)
      await tx.script('delete from addresses; delete from places where town is not null');
    const towns = await writeAddresses(tx, addresses);
    await tx.script('analyze addresses, places');
    let done = 0;
    for (const town of towns) {
      await deriveTown(tx, town);
      onTown?.(++done, towns.size);
    }
    await tx.script('analyze places');
  });
}
