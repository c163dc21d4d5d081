import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { MINUTE } from '../../domain/time.js';
import { createLog } from '../../server/log.js';
import { createSweep } from '../../server/sweep.js';
import { createDemoClock } from '../clock.js';
import { connectStandIn } from './index.js';

const clock = createDemoClock();

/** A server that verifies and notes the events it is sent, and answers with `status`. */
async function receive(t, standIn) {
  const receiver = {
    events: [],
    status: 200,
    sweep: createSweep({ clock, log: createLog('error') }),
  };
  const server = createServer(async (req, res) => {
    const signed = [await text(req), req.headers['stripe-signature']];
    const event = standIn.client.webhooks.constructEvent(...signed, standIn.settings.webhookSecret);
    if (receiver.status === 200) receiver.events.push(event.type.replace('payment_intent.', ''));
    res.writeHead(receiver.status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  receiver.stop = () => server.close().closeAllConnections();
  t.after(receiver.stop);
  await standIn.serve(receiver, `http://127.0.0.1:${server.address().port}`);
  return receiver;
}

async function connect(t, options) {
  const standIn = await connectStandIn({ clock, ...options });
  t.after(standIn.close);
  return standIn;
}

const newIntent = ({ client }, options) =>
  client.paymentIntents.create({ amount: 6600, currency: 'nok' }, options);

async function pay(standIn, outcomes, webhook) {
  const { client_secret: clientSecret } = await newIntent(standIn);
  for (const outcome of outcomes) await standIn.pay({ clientSecret, outcome, webhook });
}

test('signed events come once, twice or never, before paying answers', async (t) => {
  const standIn = await connect(t);
  const { events } = await receive(t, standIn);
  await pay(standIn, ['decline'], 'once');
  await pay(standIn, ['success'], 'twice');
  await pay(standIn, ['requires_action'], 'never');
  assert.deepEqual(events, ['payment_failed', 'succeeded', 'succeeded']);
});

test('held events can be released out of order', async (t) => {
  const standIn = await connect(t);
  const { events } = await receive(t, standIn);
  await pay(standIn, ['decline', 'success'], 'held');
  assert.deepEqual(events, []);
  await standIn.releaseWebhooks({ order: 'reversed' });
  assert.deepEqual(events, ['succeeded', 'payment_failed']);
});

test('an event that was refused is sent again later', async (t) => {
  const standIn = await connect(t);
  const receiver = await receive(t, standIn);
  receiver.status = 503;
  await pay(standIn, ['success']);
  receiver.status = 200;
  clock.stopAt(+clock.now() + MINUTE);
  await receiver.sweep.settle();
  assert.deepEqual(receiver.events, ['succeeded']);
});

test('of two servers, the one that is up gets the events', async (t) => {
  const first = await connect(t);
  const second = await connect(t, { url: first.url });
  const [down, up] = [await receive(t, first), await receive(t, second)];
  down.stop();
  await pay(second, ['decline', 'success']);
  assert.deepEqual([down.events, up.events], [[], ['payment_failed', 'succeeded']]);
});

test('books, keys and unsent events outlive a kill in the middle of a write', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'naboplass-stand-in-'));
  t.after(() => rm(dataDir, { recursive: true }));
  const main = fileURLToPath(new URL('main.js', import.meta.url));
  const child = spawn(process.execPath, [main], { env: { DATA_DIR: dataDir } });
  t.after(() => child.kill());
  const [url] = await once(createInterface({ input: child.stdout }), 'line');

  const before = await connect(t, { url });
  const intent = await newIntent(before, { idempotencyKey: 'kept' });
  await before.pay({ clientSecret: intent.client_secret, outcome: 'success' });
  child.kill('SIGKILL');
  await once(child, 'exit');
  await appendFile(path.join(dataDir, 'stripe-stand-in.jsonl'), '\n[{"id":"ch_torn');

  const again = await connect(t, { dataDir });
  assert.deepEqual((await receive(t, again)).events, ['succeeded']);
  assert.equal((await newIntent(again, { idempotencyKey: 'kept' })).id, intent.id);
  assert.deepEqual(await again.money(), { chargedOre: 6600, refundedOre: 0, transferredOre: 0 });
});
