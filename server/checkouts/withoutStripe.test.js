import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../demo/client.js';
import { assertRefused, startTestServer } from '../../testing/server.js';
import { stay } from '../../testing/world.js';
import { createProduct } from '../app.js';
import { drain, listen } from '../listen.js';
import { createStripeClient } from '../payments/stripeClient.js';

const world = await startTestServer();
const MORNING = stay('2027-02-08 10:00', '2027-02-08 13:00');
const owner = await world.owner();

/** A driver's client for a second server on the same database, with another Stripe client. */
async function throughServerWith(t, stripe, driver) {
  const product = createProduct({ ...world.product, stripe });
  const { httpServer, app } = await listen(0, '127.0.0.1');
  product.attach({ httpServer, app });
  t.after(() => {
    drain(httpServer, 0);
    return product.close();
  });
  return {
    ...driver,
    ...createClient(`http://127.0.0.1:${httpServer.address().port}`, driver.token),
  };
}

test('a server with no Stripe books free spaces only', async (t) => {
  const driver = await world.driver();
  const order = await world.order(driver, await world.space(owner), MORNING);
  const client = await throughServerWith(t, null, driver);
  await assertRefused(client.send('POST', '/api/checkouts', order), 409, 'unavailable');
  const free = await world.space(owner, { priceOrePerHour: 0 });
  assert.equal((await world.book(client, free, MORNING)).status, 'confirmed');
});

test('when Stripe never answers, a request waits for one timeout and no more', async (t) => {
  const driver = await world.driver();
  const booking = await world.book(driver, await world.space(owner), MORNING);
  const checkout = await world.checkout(driver, await world.space(owner), MORNING);
  const order = await world.order(driver, await world.space(owner), MORNING);

  const { httpServer: silent } = await listen(0, '127.0.0.1');
  t.after(() => silent.close().closeAllConnections());
  const address = { host: '127.0.0.1', port: silent.address().port, protocol: 'http' };
  const client = await throughServerWith(t, createStripeClient('sk_test_silent', address), driver);

  let calls = 0;
  silent.on('request', () => (calls += 1));
  const [cancelled, held] = await Promise.all([
    client.post(`/api/bookings/${booking.id}/cancel`),
    client.get(`/api/checkouts/${checkout.id}`),
    assertRefused(client.send('POST', '/api/checkouts', order), 503, 'try_again'),
  ]);
  assert.deepEqual([cancelled.status, held.status, calls], ['cancelled', 'held', 3]);
});
