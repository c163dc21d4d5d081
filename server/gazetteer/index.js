import { storeAddresses } from './import/store.js';
import { ensureTowns } from './import/towns.js';
import { describeArea } from './reverse.js';
import { placeRoutes } from './routes.js';

export function createGazetteer({ db }) {
  return {
    api: placeRoutes(db),
    ensureTowns: () => ensureTowns(db),
    /** Adds or updates `{street, number, letter, postcode, post_town, lat, lon}` rows. */
    async addAddresses(rows) {
      // Loaded on first use, so that start-up does not wait for the map projections.
      const { readPlainAddress } = await import('./import/rows.js');
      await storeAddresses(db, rows.map(readPlainAddress));
    },
    /** A point's street or neighbourhood, or null. Inside a transaction, pass its handle. */
    describeArea: (point, handle = db) => describeArea(handle, point),
  };
}
