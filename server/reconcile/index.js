import pLimit from 'p-limit';
import { disputeStatus } from '../payments/outcomes.js';
import {
  entriesAfter,
  entriesFor,
  misshownPayments,
  paymentIdFor,
  problemsAt,
  unrecordedAmong,
} from './queries.js';
import { SOURCES, differenceBetween } from './sources.js';

const PAGE = 100;
// Few, since the servers share Stripe's rate limit.
const LOOK_UPS_AT_ONCE = 4;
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
  let count = 0;
  for await (const objects of stripePages(resource, since)) {
    const ids = objects.map(({ id }) => id);
    const entries = await entriesFor(db, kind, ids);
    for (const entry of entries.values()) seen.add(entry.seq);
    for (const object of objects) {
      if (differenceBetween(kind, object, entries.get(object.id))) suspects.add(object.id);
    }
    count += objects.length;
  }
  for await (const entry of ledgerEntries(db, kind, since)) {
    if (!seen.has(entry.seq)) suspects.add(entry.processorId);
  }
  return { count, suspects };
}

/** Money moves while the pages are read, so a suspect is looked at afresh. */
async function recheck(db, resource, kind, id) {
  const object = await resource.retrieve(id, {}, PATIENTLY).catch(nullIfMissing);
  const difference = differenceBetween(kind, object, (await entriesFor(db, kind, [id])).get(id));
  if (difference?.problem !== 'not_in_ledger') return difference;
  return { ...difference, paymentId: await paymentIdFor(db, object.payment_intent) };
}

/** An open dispute is not in the ledger yet, but is lost unless someone answers it. */
async function missedDisputes(db, stripe, since) {
  const missed = [];
  for await (const disputes of stripePages(stripe.disputes, since)) {
    const open = disputes.filter((dispute) => disputeStatus(dispute) === 'open');
    for (const { id, amount, payment_intent: intentId } of await unrecordedAmong(db, open)) {
      missed.push({
        problem: 'not_recorded',
        kind: 'dispute',
        processorId: id,
        paymentId: await paymentIdFor(db, intentId),
        stripeOre: amount,
      });
    }
  }
  return missed;
}

/** Compares the ledger with Stripe, from `since` on, and lists what needs a person. It only reads. */
export async function reconcile({ db, stripe, clock }, { since = new Date(0) } = {}) {
  const checked = {};
  const found = [];
  for (const [kind, source] of Object.entries(SOURCES)) {
    const resource = stripe[source.resource];
    const { count, suspects } = await suspectsOf(db, resource, kind, since);
    checked[source.resource] = count;
    const inTurn = pLimit(LOOK_UPS_AT_ONCE);
    const rechecks = [...suspects].map((id) => inTurn(recheck, db, resource, kind, id));
    found.push(await Promise.all(rechecks).finally(inTurn.clearQueue));
  }
  found.push(await missedDisputes(db, stripe, since), await misshownPayments(db, since));
  const differences = found.flat().filter(Boolean);
  return { checked, differences, problems: await problemsAt(db, clock.now()) };
}
