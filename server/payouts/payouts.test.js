import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/server.js';

const world = await startTestServer();
const { standIn, product, visitor } = world;
afterEach(async () => {
  await world.setStripeFault('none');
  await standIn.setWebhooks({ mode: 'once' });
});

const open = (url, options) => fetch(url, { redirect: 'manual', ...options });
const isPayable = async (user) => (await user.get('/api/me')).payoutsEnabled;
const linkFor = async (user, client) =>
  (await user.post('/api/payouts/onboarding', { client })).url;

async function stateOf(user) {
  const { state, needs } = await user.get('/api/payouts');
  return [state, needs];
}

/** Goes through the onboarding page, and gives the page that it returns to. */
async function onboard(user, finished, client = 'app') {
  const url = await linkFor(user, client);
  assert.match(await (await open(url)).text(), /Testside/);
  const left = await open(url, { method: 'POST', body: new URLSearchParams({ finished }) });
  return open(left.headers.get('Location'));
}

async function setAccount(user, state) {
  const { accountId } = await product.features.payouts.refresh(user.id);
  await standIn.setAccount({ id: accountId, state });
}

test('set-up goes from not started, by way of half done, to active', async () => {
  const user = await world.user();
  assert.deepEqual(await stateOf(user), ['not_started', null]);
  await onboard(user, false);
  assert.deepEqual(await stateOf(user), ['details_needed', 'details']);
  assert.equal(await isPayable(user), false);
  await assertRefused(user.send('POST', '/api/payouts/dashboard'), 409, 'wrong_state');

  await onboard(user, true);
  assert.equal(await isPayable(user), true);
  const { url } = await user.post('/api/payouts/dashboard');
  assert.match(await (await open(url)).text(), /Overført til deg/);
});

test('the return page reopens the app in the language of the owner', async () => {
  const user = await world.user();
  const onPhone = await onboard(user, false);
  assert.equal(onPhone.headers.get('Refresh'), '0; url=naboplass://payouts');
  assert.match(await onPhone.text(), /href="naboplass:\/\/payouts">Åpne appen/);
  assert.equal((await onboard(user, false, 'web')).headers.get('Location'), '/payouts');

  await user.patch('/api/me', { language: 'en' });
  const url = await linkFor(user);
  await open(url);
  const again = await fetch(url);
  assert.match(await again.text(), /The link is used or has expired/);
});

test("Stripe's events pause an owner and make them active again", async () => {
  const owner = await world.owner();
  await setAccount(owner, 'paused');
  assert.equal(await isPayable(owner), false);
  assert.deepEqual(await stateOf(owner), ['paused', 'details']);
  await setAccount(owner, 'in_review');
  assert.deepEqual(await stateOf(owner), ['paused', 'review']);
  await onboard(owner, true);
  assert.equal(await isPayable(owner), true);
  await setAccount(owner, 'rejected');
  assert.deepEqual(await stateOf(owner), ['paused', 'support']);
});

test('a lost event is made up for when the state is next asked for', async () => {
  const user = await world.user();
  await standIn.setWebhooks({ mode: 'never' });
  await onboard(user, true);
  assert.equal(await isPayable(user), false);
  assert.deepEqual(await stateOf(user), ['active', null]);
  assert.equal(await isPayable(user), true);
});

test('a slow answer from Stripe does not replace a newer one', async (t) => {
  const owner = await world.owner();
  const { accountId } = await product.features.payouts.refresh(owner.id);
  const { accounts } = standIn.client.v2.core;
  const old = await accounts.retrieve(accountId, { include: ['configuration.recipient'] });
  t.mock.method(accounts, 'retrieve').mock.mockImplementationOnce(async () => {
    await standIn.setAccount({ id: accountId, state: 'paused' });
    return old;
  });
  assert.equal((await product.features.payouts.refresh(owner.id)).state, 'paused');
  assert.equal(await isPayable(owner), false);
});

test('while Stripe is down the last state is shown, and set-up can be tried again', async () => {
  const [owner, user] = [await world.owner(), await world.user()];
  await world.setStripeFault('timeout_after');
  assert.deepEqual(await owner.get('/api/payouts'), { state: 'active', needs: null, stale: true });
  await assertRefused(user.send('POST', '/api/payouts/onboarding', {}), 503, 'try_again');
  await world.setStripeFault('none');
  await onboard(user, true);
  assert.equal(await isPayable(user), true);
});

test('two set-ups begun at once lead to the same account', async () => {
  const user = await world.user();
  const destinations = new Set();
  standIn.requests.on('request', ({ operation, params }) => {
    if (operation.endsWith('account_links')) destinations.add(params.account);
  });
  await Promise.all([linkFor(user), linkFor(user)]);
  const { accountId } = await product.features.payouts.refresh(user.id);
  assert.deepEqual([...destinations], [accountId]);
});

test("an event is refused without this endpoint's own signature", async () => {
  const event = { id: 'evt_1', object: 'v2.core.event', type: 'v2.core.event_destination.ping' };
  const { webhookSecret, accountWebhookSecret } = standIn.settings;
  const send = (secret) => {
    const payload = JSON.stringify(event);
    const signature = standIn.client.webhooks.generateTestHeaderString({ payload, secret });
    return visitor.send('POST', '/webhooks/stripe-accounts', event, {
      'Stripe-Signature': signature,
    });
  };
  await assertRefused(visitor.send('POST', '/webhooks/stripe-accounts', event), 400, 'invalid');
  await assertRefused(send(webhookSecret), 400, 'invalid');
  assert.equal((await send(accountWebhookSecret)).status, 200);
});
