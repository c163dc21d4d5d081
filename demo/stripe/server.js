import { EventEmitter, once } from 'node:events';
import express from 'express';
import { newId, openBooks } from './books.js';
import { answerCall, answerOf } from './calls.js';
import { createFaults } from './faults.js';
import { StripeRefusal, sumOf } from './protocol.js';
import { accounts } from './resources/accounts.js';
import { customers } from './resources/customers.js';
import { disputes } from './resources/disputes.js';
import { intents } from './resources/intents.js';
import { refunds } from './resources/refunds.js';
import { transfers } from './resources/transfers.js';
import { createWebhooks } from './webhooks.js';

export const SECRET_KEY = 'sk_test_stand_in';
/** Each caller tells the time by its own clock, so that stopping the product's stops Stripe's. */
export const TIME_HEADER = 'Stand-In-Time';

const RESOURCES = [intents, refunds, disputes, transfers, customers, accounts];

const readers = (books) => ({
  books: () => ({
    intents: books.all('payment_intent'),
    charges: books.all('charge'),
    refunds: books.all('refund'),
    transfers: books.all('transfer'),
    reversals: books.all('transfer_reversal'),
    disputes: books.all('dispute'),
  }),
  money: () => ({
    chargedOre: sumOf(books.all('charge').filter(({ paid }) => paid)),
    refundedOre: sumOf(books.all('refund').filter(({ status }) => status === 'succeeded')),
    transferredOre: sumOf(books.all('transfer')) - sumOf(books.all('transfer_reversal')),
  }),
});

function createParts(books) {
  const time = { now: 0 };
  const counts = {};
  const count = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const faults = createFaults(count);
  const webhooks = createWebhooks({ books, time, count });
  const stamp = (prefix, object, { metadata = {} } = {}) => ({
    id: newId(prefix),
    object,
    created: time.now,
    metadata: { ...metadata },
  });
  const resources = RESOURCES.map((create) => create({ books, webhooks, time, stamp }));
  const merged = (part) => Object.assign({}, ...[...resources, webhooks].map((it) => it[part]));
  const controls = { ...merged('controls'), ...readers(books) };
  Object.assign(controls, { setFault: faults.setFault, counts: () => counts });
  return { books, time, faults, webhooks, routes: merged('routes'), controls };
}

const reply = (res, { status, body, headers = {} }) => res.status(status).set(headers).json(body);

const refuse = (res, status, message) =>
  reply(res, new StripeRefusal(undefined, message, { status }).answer);

function createApp(parts, requests) {
  const { books, time, faults, routes, controls } = parts;
  const app = express().disable('etag').set('query parser', 'extended');
  app.use(express.json(), express.urlencoded({ extended: true }), (req, res, next) => {
    if (req.get('Authorization') !== `Bearer ${SECRET_KEY}`) {
      return refuse(res, 401, 'Invalid API Key provided');
    }
    time.now = Math.floor(Number(req.get(TIME_HEADER) ?? Date.now()) / 1000);
    next();
  });

  for (const [name, control] of Object.entries(controls)) {
    app.post(`/controls/${name}`, async (req, res) => {
      const { status, body } = answerOf(() => control(req.body));
      books.commit();
      reply(res, { status, body: await body });
    });
  }

  for (const [operation, handle] of Object.entries(routes)) {
    const [method, pattern] = operation.split(' ');
    app[method.toLowerCase()](pattern, (req, res) => {
      const params = (method === 'POST' ? req.body : req.query) ?? {};
      requests.emit('request', { operation, params });
      const call = `${method} ${req.path}`;
      const fault = faults.next(call);
      const key = method === 'POST' ? req.get('Idempotency-Key') : undefined;
      const act = () => handle(params, req.params.id);
      const answer = answerCall(parts, { call, params, key, fault, act });
      books.commit();
      if (fault.silent) req.socket.destroy();
      else reply(res, answer);
    });
  }

  return app.use((req, res) => refuse(res, 404, `Unrecognized request URL (${req.path}).`));
}

/** Starts the stand-in on loopback. `requests` emits each API call as `{operation, params}`. */
export async function startStandIn({ dataDir, port = 0 } = {}) {
  const parts = createParts(await openBooks(dataDir));
  const requests = new EventEmitter();
  const server = createApp(parts, requests).listen(port, '127.0.0.1');
  // Closing an idle line could meet a new call, and would look like a timeout.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      await parts.webhooks.close();
      server.close().closeAllConnections();
      await once(server, 'close');
      parts.books.close();
    },
  };
}
