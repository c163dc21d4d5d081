import { setImmediate as endOfTurn } from 'node:timers/promises';
import { createCatalogue } from './catalogue.js';
import { forgetChanges, loadAllListings, loadListings, readNews } from './queries.js';

/** How far back the change log goes. A server that falls further behind reads everything again. */
export const KEPT_TRANSACTIONS = 200_000;

const oldestRunning = (snapshot) => Number.parseInt(snapshot, 10);

// A database that has started anew may be a restored backup, which the log says nothing about.
const canFollow = (seen, news) =>
  seen?.databaseStart === news.databaseStart &&
  oldestRunning(news.snapshot) - oldestRunning(seen.snapshot) <= KEPT_TRANSACTIONS;

/**
 * Keeps a catalogue in step with the database. Each search waits for a round trip that began
 * after it arrived, so it sees all that was committed before then, on any server. Searches that
 * arrive together share that round trip.
 */
export function createMirror({ db, sweep }) {
  let catalogue;
  let seen;
  let gathering;
  let underWay = Promise.resolve();

  async function catchUp(askers) {
    const news = await readNews(db, seen?.snapshot ?? null, askers);
    if (!canFollow(seen, news)) {
      seen = undefined;
      catalogue = createCatalogue();
      catalogue.replace([], await loadAllListings(db));
    } else if (news.changedIds.length > 0) {
      catalogue.replace(news.changedIds, await loadListings(db, news.changedIds));
    }
    seen = news;
    return { catalogue, viewers: news.viewers };
  }

  function nextTrip() {
    if (gathering) return gathering;
    const askers = [];
    const done = underWay.then(endOfTurn).then(() => {
      gathering = undefined;
      return catchUp(askers);
    });
    underWay = done.catch(() => {});
    gathering = { askers, done };
    return gathering;
  }

  async function ready() {
    await nextTrip().done;
  }

  sweep.add('follow changes to spaces', async () => {
    await ready();
    await forgetChanges(db, KEPT_TRANSACTIONS);
    return 0;
  });

  return {
    /** Resolves when the catalogue is loaded and in step, and fails while the database is away. */
    ready,
    /** The catalogue as of now, and who holds this token; `viewer` is null if nobody does. */
    async consult(tokenHash, vehicleId) {
      const { askers, done } = nextTrip();
      const place = askers.push([tokenHash.toString('hex'), vehicleId]) - 1;
      const { catalogue, viewers } = await done;
      return { catalogue, viewer: viewers[place] };
    },
  };
}
