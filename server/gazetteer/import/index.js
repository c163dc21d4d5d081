import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { UsageError } from '../../usageError.js';
import { asText, tablesIn } from './files.js';
import { KARTVERKET_URL, areaNamed, downloadArea } from './kartverket.js';
import { storeAddresses } from './store.js';
import { rowsOf } from './table.js';

const MOST_FAULTS_SHOWN = 200;
const ROWS_BETWEEN_REPORTS = 100_000;
const TOWNS_BETWEEN_REPORTS = 200;

/** Each source as `{name, file}`. All are fetched before the database is touched. */
async function fetchSources(sources, folder, { baseUrl = KARTVERKET_URL, report }) {
  const areas = await Promise.all(sources.map((name) => !existsSync(name) && areaNamed(name)));
  const fetched = [];
  for (const [i, name] of sources.entries()) {
    const file = areas[i] ? path.join(folder, `${i}.zip`) : name;
    if (areas[i]) {
      report(`Downloading ${areas[i]} from Kartverket`);
      await downloadArea(areas[i], baseUrl, file);
    }
    fetched.push({ name, file });
  }
  return fetched;
}

const reasonFor = (error) =>
  error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
    ? 'it is not UTF-8 text; save it as "CSV UTF-8"'
    : error.message;

async function* addressesIn({ name, file }, counts, report) {
  const before = counts.addresses;
  try {
    for await (const bytes of tablesIn(file)) {
      for await (const { line, address, fault } of rowsOf(asText(bytes))) {
        if (address) {
          yield address;
          if (++counts.addresses % ROWS_BETWEEN_REPORTS === 0)
            report(`${counts.addresses} addresses`);
        } else if (!fault) counts.withoutStreet++;
        else if (++counts.badRows <= MOST_FAULTS_SHOWN) report(`${name}, line ${line}: ${fault}`);
      }
    }
    if (counts.addresses === before) throw new UsageError('it holds no usable address');
  } catch (error) {
    throw new UsageError(`Cannot import ${name}: ${reasonFor(error)}. Nothing was changed.`);
  }
}

/**
 * Imports files, municipalities or `norge`, all or nothing, and gives the counts of rows.
 * `report` is handed each line of progress and each bad row.
 */
export async function importSources(db, sources, options) {
  const { replace, report } = options;
  const counts = { addresses: 0, withoutStreet: 0, badRows: 0 };
  const folder = await mkdtemp(path.join(tmpdir(), 'naboplass-addresses-'));
  async function* addresses(fetched) {
    for (const source of fetched) {
      report(`Reading ${source.name}`);
      yield* addressesIn(source, counts, report);
    }
  }
  function onTown(done, all) {
    if (done % TOWNS_BETWEEN_REPORTS === 0) report(`Streets of ${done} of ${all} post towns`);
  }
  try {
    const fetched = await fetchSources(sources, folder, options);
    await storeAddresses(db, addresses(fetched), { replace, onTown });
    return counts;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
