import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { WAYS_OF_TYPING, measureAccuracy } from '../../bench/gazetteer/accuracy.js';
import * as real from '../../bench/gazetteer/realFiles.js';
import { distanceM } from '../../domain/geo.js';
import { startTestServer } from '../../testing/server.js';
import { importSources } from './import/index.js';

const SAMPLE_SIZE = 100;

test('real addresses', { skip: !real.hasRealFiles && real.NO_REAL_FILES }, async (t) => {
  const world = await startTestServer();
  const user = await world.user();
  const suggest = async (q) => (await user.get('/api/places', { q })).items;
  const addresses = real.realAddresses();
  const counts = await importSources(world.db, real.REAL_FILES, { report: () => {} });

  await t.test('are all stored', async () => {
    assert.deepEqual(counts, { addresses: addresses.length, withoutStreet: 0, badRows: 0 });
    assert.equal((await world.db.one('select count(*) from addresses')).count, addresses.length);
  });

  await t.test('lie where PROJ puts them', async () => {
    const rows = parse(readFileSync(real.geoFile('utm33-to-wgs84.csv')), { columns: true });
    assert.ok(rows.length > 0);
    for (const { adresseTekst, lat, lon } of rows) {
      const [{ location }] = await suggest(`${adresseTekst}, Elverum`);
      assert.ok(distanceM(location, { lat: Number(lat), lon: Number(lon) }) < 0.2, adresseTekst);
    }
  });

  for (const way of Object.keys(WAYS_OF_TYPING)) {
    await t.test(`come first when typed: ${way}`, async () => {
      const { share, misses } = await measureAccuracy(suggest, addresses, way, SAMPLE_SIZE);
      assert.ok(share >= (way === 'exact' ? 0.99 : 0.95), misses.join('\n'));
    });
  }
});
