import Stripe from 'stripe';
import { newId } from './books.js';
import { draw, seededRandom } from './chance.js';

export const WEBHOOK_SECRETS = {
  '/webhooks/stripe': 'whsec_stand_in_payments',
  '/webhooks/stripe-accounts': 'whsec_stand_in_accounts',
};

const COPIES = { once: 1, twice: 2, never: 0, held: 1 };
export const WEBHOOK_MODES = Object.keys(COPIES);

const ANSWER_WITHIN_MS = 15_000;
const RETRY_SECONDS = 5;
const GIVE_UP_SECONDS = 3 * 24 * 60 * 60;

const ORDERS = {
  sent: (deliveries) => deliveries,
  reversed: (deliveries) => deliveries.reverse(),
  shuffled: (deliveries, random) =>
    deliveries
      .map((delivery) => [random(), delivery])
      .sort(([a], [b]) => a - b)
      .map(([, delivery]) => delivery),
};

/** Sends signed events one at a time, to each server in turn, until one has taken them. */
export function createWebhooks({ books, time, count }) {
  const waiting = new Set(books.all('delivery').filter(({ payload }) => payload));
  const held = new Set();
  const triedAt = new Map();
  const servers = new Set();
  const closing = new AbortController();
  let plan = { mode: 'once', random: seededRandom(0) };
  let chosenMode;
  let delivered = 0;
  let running = Promise.resolve();

  async function post(server, { path, payload }) {
    const secret = WEBHOOK_SECRETS[path];
    const response = await fetch(server + path, {
      method: 'POST',
      body: payload,
      headers: {
        'Content-Type': 'application/json',
        'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({ payload, secret }),
      },
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    await response.arrayBuffer();
    return response.ok;
  }

  async function isTaken(delivery) {
    for (const server of [...servers]) {
      servers.delete(server);
      // A server that cannot be reached stays off the list until it calls in again.
      const taken = await post(server, delivery).catch(() => null);
      if (taken === null) continue;
      servers.add(server);
      return taken;
    }
    return false;
  }

  // Either clock may bring a retry: the product's is often stopped, and often jumps.
  function isDue(delivery) {
    const tried = triedAt.get(delivery);
    return (
      !tried || Math.max(time.now - tried.ours, Date.now() / 1000 - tried.real) >= RETRY_SECONDS
    );
  }

  async function sendWaiting() {
    for (const delivery of waiting) {
      if (closing.signal.aborted || servers.size === 0) return;
      if (!isDue(delivery)) continue;
      triedAt.set(delivery, { ours: time.now, real: Date.now() / 1000 });
      if (await isTaken(delivery)) delivered += 1;
      else if (time.now < delivery.created + GIVE_UP_SECONDS) continue;
      waiting.delete(delivery);
      triedAt.delete(delivery);
      books.put(delivery, { payload: null });
      books.commit();
    }
  }

  const send = () => (running = running.then(sendWaiting));

  function enqueue(path, event) {
    const mode = chosenMode ?? (plan.rates && draw(plan.rates, plan.random)) ?? plan.mode;
    if (mode !== 'once') count(`webhook_${mode}`);
    const fields = { object: 'delivery', created: time.now, path, payload: JSON.stringify(event) };
    for (let copy = 0; copy < COPIES[mode]; copy += 1) {
      (mode === 'held' ? held : waiting).add(books.put({ id: newId('delivery'), ...fields }));
    }
    send();
  }

  return {
    emit: (type, object) =>
      enqueue('/webhooks/stripe', {
        id: newId('evt'),
        object: 'event',
        api_version: Stripe.API_VERSION,
        created: time.now,
        data: { object },
        livemode: false,
        type,
      }),
    emitThin: (type, { id, object }) =>
      enqueue('/webhooks/stripe-accounts', {
        id: newId('evt'),
        object: 'v2.core.event',
        created: new Date(time.now * 1000).toISOString(),
        livemode: false,
        related_object: { id, type: object, url: `/v2/core/accounts/${id}` },
        type,
      }),
    /** Runs `work` with its events sent in this mode, if one is given. */
    sending(mode, work) {
      chosenMode = mode;
      work();
      chosenMode = undefined;
    },
    controls: {
      setWebhooks({ mode = 'once', rates, seed = 0 }) {
        plan = { mode, rates, random: seededRandom(seed) };
      },
      releaseWebhooks({ order = 'sent' }) {
        for (const delivery of ORDERS[order]([...held], plan.random)) waiting.add(delivery);
        held.clear();
        send();
      },
      /** A server calls in. Answers when all that is due has been tried. */
      async deliver({ server, retry }) {
        servers.add(server);
        if (retry) running = running.then(() => triedAt.clear());
        await send();
        return { delivered, waiting: waiting.size };
      },
    },
    async close() {
      closing.abort();
      await running;
    },
  };
}
