import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../demo/client.js';
import { SAMPLE_ACCOUNTS } from '../demo/sample/index.js';
import { launch, launchServer, newFolder } from '../testing/commands.js';
import { clusterUrl, createDatabase } from '../testing/database.js';
import { postForm, startSignIn } from '../testing/signIn.js';
import { createWorld } from '../testing/world.js';

const newDemo = async () => ({
  PORT: '0',
  DATA_DIR: newFolder(),
  ...(clusterUrl && { DEMO_DATABASE_URL: await createDatabase() }),
});

const signInPage = async (url) => (await fetch(startSignIn(url).pageUrl('authorize'))).text();

test('a demo has its controls, holds its folder, and keeps its data through a stop and a kill', async () => {
  const env = { ...(await newDemo()), DATABASE_URL: 'not read', STRIPE_SECRET_KEY: 'not read' };
  const first = await launchServer(['demo', '--empty'], env);
  const world = createWorld(first.url);
  assert.deepEqual(await world.visitor.get('/healthz'), { status: 'ok' });
  const { token } = await world.driver();
  assert.deepEqual(await world.setClock('2030-01-01 13:00'), { now: '2030-01-01T12:00:00.000Z' });
  await world.setStripeFault('none');
  assert.deepEqual(await world.money(), { chargedOre: 0, refundedOre: 0, transferredOre: 0 });

  const refused = await launch(['demo', '--no-web'], env).ended;
  assert.equal(refused.code, 1);
  assert.match(refused.output, /already in use by another demo.*DATA_DIR.*\n$/);
  assert.equal((await first.stop('SIGINT')).code, 0);

  const second = await launchServer(['demo'], env);
  assert.doesNotMatch(await signInPage(second.url), /sample account/);
  const car = { plate: 'AB12345', lengthCm: 400, heightCm: 150 };
  await createClient(second.url, token).post('/api/vehicles', car);
  await second.stop('SIGKILL');

  const third = await launchServer(['demo'], env);
  const { items } = await createClient(third.url, token).get('/api/vehicles');
  assert.deepEqual(
    items.map(({ plate }) => plate),
    ['EL12345', 'AB12345'],
  );
  await third.stop();
});

test('a new demo offers its sample accounts, and takes a reset link printed by the operator', async () => {
  const env = await newDemo();
  const first = await launchServer(['demo'], env);
  for (const { name, email, password } of SAMPLE_ACCOUNTS) {
    assert.ok((await signInPage(first.url)).includes(name));
    const token = await startSignIn(first.url).token('authorize', { email, password });
    assert.equal((await createClient(first.url, token).get('/api/me')).displayName, name);
  }
  const forgot = await fetch(startSignIn(first.url).pageUrl('forgot'));
  assert.match(await forgot.text(), /Ask its operator/);
  await first.stop();

  const [{ email }] = SAMPLE_ACCOUNTS;
  const printed = await launch(['reset-link', '--demo', email.toUpperCase()], env).ended;
  assert.equal(printed.code, 0, printed.output);
  const { url } = await launchServer(['demo'], env);
  const { pathname, search } = new URL(printed.output);
  const fields = { email, password: 'a new password' };
  await postForm(url + pathname + search, fields);
  assert.equal((await startSignIn(url).submit('authorize', fields)).status, 303);
});

test('bad settings are all named at once, without their values', async () => {
  const env = { PORT: 'eighty', PUBLIC_URL: 'example.no', STRIPE_SECRET_KEY: 'pk_test_hidden' };
  const { code, output } = await launch(['serve'], env).ended;
  assert.equal(code, 1);
  for (const fault of [
    /DATABASE_URL is missing/,
    /PORT must be/,
    /PUBLIC_URL must be/,
    /STRIPE_SECRET_KEY must be/,
    /STRIPE_WEBHOOK_SECRET is missing/,
  ]) {
    assert.match(output, fault);
  }
  assert.doesNotMatch(output, /hidden|\n +at /);
});
