import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { io } from 'socket.io-client';
import { createClient } from '../demo/client.js';
import { freePort, startCluster } from '../testing/cluster.js';
import { launch, launchServer, newFolder } from '../testing/commands.js';
import { createDatabase } from '../testing/database.js';
import { startSignIn } from '../testing/signIn.js';
import { eventually } from '../testing/traffic.js';

const KARI = { email: 'kari@example.no', password: 'et godt passord' };

const serve = async (DATABASE_URL) =>
  launchServer(['serve'], { DATABASE_URL, PORT: await freePort() });

async function assertRefusedToStart(args, env, message) {
  const { code, output } = await launch([...args, '--no-web'], env).ended;
  assert.equal(code, 1);
  assert.match(output, message);
  assert.doesNotMatch(output, /\n +at /);
}

test('servers that start together migrate once, and share sessions and the sign-in limit', async () => {
  const database = await createDatabase();
  const servers = await Promise.all([serve(database), serve(database), serve(database)]);
  const token = await startSignIn(servers[0].url).token('register', KARI);
  for (const { url } of servers) {
    assert.equal((await createClient(url, token).get('/api/me')).email, KARI.email);
  }
  const guess = (_, i) =>
    startSignIn(servers[i % 3].url).submit('authorize', { ...KARI, password: 'wrong' });
  const answers = await Promise.all(Array.from({ length: 12 }, guess));
  assert.equal(answers.filter(({ status }) => status === 429).length, 2);
  for (const server of servers) assert.equal((await server.stop()).code, 0);
});

test('a live server reads .env, has nothing of the demo, and takes no payments without keys', async () => {
  const folder = newFolder();
  writeFileSync(path.join(folder, '.env'), `DATABASE_URL=${await createDatabase()}\n`);
  const server = await launchServer(['serve'], { PORT: await freePort() }, folder);
  const visitor = createClient(server.url);
  for (const control of ['users', 'clock', 'pay', 'stripe']) {
    assert.equal((await visitor.send('POST', `/demo/${control}`, {})).status, 404);
  }
  assert.equal((await visitor.send('GET', '/demo/money')).status, 404);
  const { demo, payments } = await visitor.get('/config');
  assert.deepEqual({ demo, payments }, { demo: false, payments: 'off' });
  assert.match((await server.stop()).output, /only free spaces/);
});

test("each mode refuses the other's database, and a taken port or absent database is named", async () => {
  const [liveUrl, demoUrl] = [await createDatabase(), await createDatabase()];
  const onDemo = (url) => ({ PORT: 0, DATA_DIR: newFolder(), DEMO_DATABASE_URL: url });
  const [live, demo] = await Promise.all([
    serve(liveUrl),
    launchServer(['demo', '--empty'], onDemo(demoUrl)),
  ]);
  await Promise.all([
    assertRefusedToStart(['serve'], { DATABASE_URL: demoUrl }, /This is a demo database/),
    assertRefusedToStart(['demo'], onDemo(liveUrl), /This is a live database/),
    assertRefusedToStart(
      ['serve'],
      { DATABASE_URL: liveUrl, PORT: new URL(live.url).port },
      /in use/,
    ),
    assertRefusedToStart(
      ['serve'],
      { DATABASE_URL: `${liveUrl}x` },
      /DATABASE_URL.*does not exist/,
    ),
  ]);
  await Promise.all([live.stop(), demo.stop()]);
});

async function inDatabase(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

test('a database that is not UTF-8, or holds the tables of something else, is refused', async () => {
  const latin = await createDatabase(undefined, "encoding 'LATIN1' locale 'C' template template0");
  const taken = await createDatabase();
  await inDatabase(taken, 'create table users (name text)');
  await Promise.all([
    assertRefusedToStart(['serve'], { DATABASE_URL: latin }, /LATIN1.*UTF8/),
    assertRefusedToStart(['serve'], { DATABASE_URL: taken }, /"users" already exists/),
  ]);
});

test("Stripe's live keys are refused on a database that has users from its sandbox", async () => {
  const DATABASE_URL = await createDatabase();
  const keys = (mode) => ({
    DATABASE_URL,
    STRIPE_SECRET_KEY: `sk_${mode}_x`,
    STRIPE_PUBLISHABLE_KEY: `pk_${mode}_x`,
    STRIPE_WEBHOOK_SECRET: 'whsec_x',
    STRIPE_ACCOUNT_WEBHOOK_SECRET: 'whsec_x',
  });
  for (const mode of ['live', 'test']) {
    assert.equal((await launch(['reports', 'list'], keys(mode)).ended).code, 0);
  }
  await inDatabase(
    DATABASE_URL,
    "insert into users (stripe_account_id, created_at) values ('acct_sandbox', now())",
  );
  const mixed = { ...keys('test'), STRIPE_PUBLISHABLE_KEY: 'pk_live_x' };
  await Promise.all([
    assertRefusedToStart(['serve'], keys('live'), /made with Stripe's test keys/),
    assertRefusedToStart(['serve'], mixed, /both be test keys or both live/),
  ]);
  assert.equal((await launch(['reports', 'list'], keys('test')).ended).code, 0);
});

test('a stopping server answers the request under way', async () => {
  const server = await serve(await createDatabase());
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded', Expect: '100-continue' };
  const underWay = request(startSignIn(server.url).pageUrl('register'), {
    method: 'POST',
    headers,
  });
  await once(underWay, 'continue');
  const stopping = server.stop();
  await pause(500);
  const [answer] = await once(underWay.end(String(new URLSearchParams(KARI))), 'response');
  assert.equal(answer.resume().statusCode, 303);
  assert.equal((await stopping).code, 0);
});

test('a server neither listens nor reports ready before it can search', async () => {
  const database = await createDatabase();
  const running = await serve(database);
  const blocker = new pg.Client(database);
  await blocker.connect();
  // The catalogue cannot be read without this table.
  await blocker.query('begin; lock table spaces');
  const starting = serve(`${database}?application_name=starting`);
  const health = createClient(running.url).send('GET', '/healthz');
  const waiting = `select pg_stat_clear_snapshot();
    select from pg_stat_activity where application_name = 'starting' and wait_event_type = 'Lock'`;
  await eventually(async () => (await blocker.query(waiting))[1].rowCount, 'the new server');
  const first = await Promise.race([starting, health, pause(500, 'neither')]);
  await blocker.end();
  assert.equal(first, 'neither');
  assert.equal((await health).status, 200);
  await Promise.all([running.stop(), (await starting).stop()]);
});

test('a server rides out a restart of its database, and a socket opened meanwhile gets in', async (t) => {
  const cluster = await startCluster();
  t.after(() => cluster.remove());
  const server = await serve(cluster.url);
  const token = await startSignIn(server.url).token('register', KARI);
  const user = createClient(server.url, token);
  await cluster.halt();
  const socket = io(server.url, { auth: { token }, transports: ['websocket'] });
  t.after(() => socket.close());
  await server.printed(/request failed/);
  const whileDown = await user.send('GET', '/healthz');
  await cluster.start();
  await eventually(() => socket.connected, 'the socket');
  assert.equal(whileDown.status, 503);
  assert.equal((await user.get('/api/me')).email, KARI.email);
  assert.equal((await server.stop()).code, 0);
});
