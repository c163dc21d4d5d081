import { stay } from '../testing/world.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const NETWORK_FAULT = /ERR_INTERNET_DISCONNECTED|ERR_FAILED|WebSocket/;
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function bookedDriver(world) {
  const driver = await world.driver('Førstemann');
  const space = await world.space(await world.owner(), {
    title: 'Bakgården',
    accessNote: 'Port 4711',
  });
  await world.book(driver, space, stay('2027-02-01 18:00', '2027-02-01 21:00'));
  return driver;
}

/** A browser cannot load the page itself in airplane mode, so a restart cuts off the API alone. */
async function restartWithoutServer(page, path) {
  await page.route(/\/(api|healthz|config)/, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(path);
}

testInBothLanguages(
  'acceptance check 11: offline, bookings are shown and actions disabled',
  async ({ world, open, t, allowFault }) => {
    allowFault(NETWORK_FAULT);
    const page = await open(await bookedDriver(world), '/profile');
    await expect.poll(() => stored(page)).toContain('Port 4711');
    await page.context().setOffline(true);
    await press(page, t('common.tabs.Bookings'), 'tab');
    await expectText(page, t('common.trouble.offline'));
    await expectText(page, 'Bakgården');
    await inspect(page, 'bookings-offline');

    await page.getByRole('button', { name: 'Bakgården' }).click();
    await expectText(page, 'Port 4711');
    const cancel = page.getByRole('button', { name: t('bookings.actions.cancel') });
    await expect(cancel).toBeDisabled();
    await inspect(page, 'booking-offline');
    await page.context().setOffline(false);
    await expect(cancel).toBeEnabled();

    await restartWithoutServer(page, '/bookings');
    await page.getByRole('button', { name: 'Bakgården' }).click();
    await expectText(page, 'Port 4711');
    await expectText(page, t('common.lastUpdated', { time: '' }).trim());
  },
);

test('after a 5xx, writes wait until the server answers', async ({
  world,
  open,
  t,
  allowFault,
}) => {
  allowFault(/503/);
  const page = await open(await world.driver(), '/vehicles');
  await press(page, t('vehicles.editNamed', { plate: 'EL 12345' }));
  await page.getByLabel(t('vehicles.height')).fill('199');
  const keys = [];
  page.on(
    'request',
    (request) => request.method() === 'PATCH' && keys.push(request.headers()['idempotency-key']),
  );
  await page.route(/\/(api|healthz)/, (route) =>
    route.fulfill({ status: 503, body: 'Restarting' }),
  );
  await press(page, t('common.save'));
  await expectText(page, t('common.trouble.server'));
  await expect(page.getByRole('button', { name: t('common.save') })).toBeDisabled();

  await page.unrouteAll();
  await press(page, t('common.save'));
  await expectText(page, t('vehicles.size', { lengthCm: 450, heightCm: 199 }));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("nothing of one user's session is shown to, or stored for, the next", async ({
  world,
  open,
  t,
  allowFault,
}) => {
  allowFault(/401/);
  allowFault(NETWORK_FAULT);
  const first = await bookedDriver(world);
  const page = await open(first, '/bookings');
  await expect.poll(() => stored(page)).toContain('Bakgården');
  await world.db.query('delete from sessions where user_id = $1', [first.id]);
  await press(page, t('bookings.periods.past'), 'radio');
  await expectText(page, t('auth.signIn'));

  const second = await world.user('Andremann');
  await expect.poll(() => stored(page)).not.toMatch(/session\.token|Bakgården/);
  await page.evaluate((token) => localStorage.setItem('session.token', token), second.token);
  await page.goto('/bookings');
  await expect.poll(() => stored(page)).toContain('Andremann');
  await expectText(page, t('bookings.empty.upcoming'));
  await restartWithoutServer(page, '/bookings');
  await expectText(page, t('common.trouble.offline'));
  expect((await stored(page)) + (await page.content())).not.toMatch(
    /Førstemann|Bakgården|4711|EL12345/,
  );
});
