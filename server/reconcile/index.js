import { entriesAfter, entriesFor, misshownPayments, problemsAt } from './queries.js';
import { SOURCES, differenceBetween } from './sources.js';

const PAGE = 100;
// Nobody is waiting on a screen, and these calls only read.
const PATIENTLY = { timeout: 30_000, maxNetworkRetries: 2 };

async function* stripePages(resource, since) {
  const params = { limit: PAGE, created: { gte: Math.floor(since / 1000) } };
  let page;
  do {
    page = await resource.list({ ...params, starting_after: page?.data.at(-1).id }, PATIENTLY);
    yield page.data;
  } while (page.has_more);
}

async function* ledgerEntries(db, kind, since) {
  let page;
  do {
    page = await entriesAfter(db, kind, since, page?.at(-1).seq ?? 0, PAGE);
    yield* page;
  } while (page.length === PAGE);
}

function nullIfMissing(error) {
  if (error.code === 'resource_missing') return null;
  throw error;
}

/** Walks both sides once, and gives the ids that did not agree at first sight. */
async function suspectsOf(db, resource, kind, since) {
  const suspects = new Set();
  const seen = new Set();
  let checked = 0;
  for await (const objects of stripePages(resource, since)) {
    const ids = objects.map(({ id }) => id);
    const entries = await entriesFor(db, kind, ids);
    for (const entry of entries.values()) seen.add(entry.seq);
    for (const object of objects) {
      if (differenceBetween(kind, object, entries.get(object.id))) suspects.add(object.id);
    }
    checked += objects.length;
  }
  for await (const entry of ledgerEntries(db, kind, since)) {
    if (!seen.has(entry.seq)) suspects.add(entry.processorId);
  }
  return { checked, suspects };
}

/** Compares the ledger with Stripe, from `since` on, and lists what needs a person. It only reads. */
export async function reconcile({ db, stripe, clock }, { since = new Date(0) } = {}) {
  const report = { checked: {}, differences: [] };
  for (const [kind, source] of Object.entries(SOURCES)) {
    const resource = stripe[source.resource];
    const { checked, suspects } = await suspectsOf(db, resource, kind, since);
    report.checked[source.resource] = checked;
    // Money moves while the pages are read, so each suspect is looked at afresh.
    for (const id of suspects) {
      const object = await resource.retrieve(id, {}, PATIENTLY).catch(nullIfMissing);
      const entries = await entriesFor(db, kind, [id]);
      const difference = differenceBetween(kind, object, entries.get(id));
      if (difference) report.differences.push(difference);
    }
  }
  return {
    checked: report.checked,
    differences: [...report.differences, ...(await misshownPayments(db))],
    problems: await problemsAt(db, clock.now()),
  };
}
