import { SAMPLE_ADDRESSES, placeNamed } from '../demo/sample/streets.js';
import { oslo, stay } from '../testing/world.js';
import { confirmAndPay, kroner } from './support/booking.js';
import {
  cardOf,
  dragFrom,
  fromCentre,
  holdBack,
  listSpaces,
  openPrepared,
} from './support/explore.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const isSearch = (url) => url.pathname === '/api/spaces';
const at = ({ lat, lon }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lon },
});
const expectCount = (page, t, count) => expectText(page, t('explore.results.count', { count }));

testInBothLanguages(
  'without location, a driver searches by address, filters and orders',
  async ({ world, open, t }) => {
    await world.product.features.gazetteer.addAddresses(SAMPLE_ADDRESSES);
    const markveien = placeNamed('Markveien', 11);
    await listSpaces(world, [
      { title: 'Garasje med lader', ...markveien, priceOrePerHour: 3500, hasCharger: true },
      { title: 'Bakgård', ...placeNamed('Toftes gate', 30) },
      { title: 'Gjesteplass', ...placeNamed('Storgata', 21), priceOrePerHour: 0 },
    ]);
    const page = await open(await world.driver());
    await expectCount(page, t, 3);
    await expectText(page, t('explore.location.denied'));
    await expectText(page, t('common.demo'));
    await expect(cardOf(page, 'Bakgård')).toContainText(kroner(44));
    await inspect(page, 'explore');

    await press(page, t('explore.places.title'));
    await page.getByLabel(t('explore.places.field')).fill('markvn 11');
    const suggestion = page.getByRole('button', { name: /^Markveien 11/ });
    await expect(suggestion).toBeVisible();
    await inspect(page, 'place-search');
    await suggestion.click();
    await expect(cardOf(page, 'Garasje med lader')).toContainText(/lader0\sm/);
    const pin = page.getByRole('button', { name: /^Garasje med lader, 35/ });
    await expect
      .poll(async () => {
        const { x, width } = await pin.boundingBox();
        return Math.abs(x + width / 2 - 195);
      })
      .toBeLessThan(3);

    await press(
      page,
      t('explore.results.orderLabel', { order: t('explore.results.order.distance') }),
    );
    await expect(cardOf(page, /^(Garasje med lader|Bakgård|Gjesteplass)$/)).toHaveText([
      /^Gjeste/,
      /^Bakgård/,
      /^Garasje/,
    ]);

    await press(page, t('explore.filters.title'));
    await press(page, t('explore.filters.hasCharger'), 'switch');
    await inspect(page, 'filters');
    await press(page, t('explore.filters.apply'));
    await expectCount(page, t, 1);

    await page.reload();
    await expectCount(page, t, 1);
    await press(page, t('explore.places.change', { place: markveien.address }));
    await expectText(page, t('explore.places.recent'));
    await expect(suggestion).toBeVisible();
    await inspect(page, 'recent-searches');
  },
);

testInBothLanguages(
  'near misses give their reason and apply in one tap',
  async ({ world, open, t }) => {
    const [busy] = await listSpaces(world, [
      { title: 'Opptatt nå', location: fromCentre(150) },
      { title: 'Lav kjeller', location: fromCentre(-100, 250), maxHeightCm: 150 },
      { title: 'Langt unna', location: fromCentre(3400) },
    ]);
    await world.book(
      await world.driver('Bjørn'),
      busy,
      stay('2027-02-01 12:00', '2027-02-01 13:00'),
    );
    const page = await open(await world.driver(), '/', at(fromCentre(0)));
    await expectCount(page, t, 0);
    await expectText(page, t('explore.places.me'));
    await expect(cardOf(page, 'Opptatt nå')).toContainText(
      t('explore.misses.free_from', { time: '13:00' }),
    );
    await inspect(page, 'near-misses');
    await press(page, t('explore.results.expand'));
    await expect(cardOf(page, 'Lav kjeller')).toContainText(
      t('explore.misses.vehicle_too_high', { cm: 10 }),
    );
    await expect(cardOf(page, 'Langt unna')).toContainText(/1[.,]4\skm/);
    await inspect(page, 'near-misses-full');

    await press(page, t('explore.misses.widen'));
    await expectCount(page, t, 1);
    await page.getByRole('button', { name: /13:00–14:05$/ }).click();
    await expectCount(page, t, 2);
    await expect(page.getByText(t('explore.location.denied'))).toHaveCount(0);
  },
);

testInBothLanguages(
  'an empty search leads to a request for the same place and time',
  async ({ world, open, t }) => {
    await world.product.features.gazetteer.addAddresses(SAMPLE_ADDRESSES);
    const page = await open(await world.driver(), '/search');
    await page.getByLabel(t('explore.places.field')).fill('storgata 12');
    await page.keyboard.press('Enter');
    await press(page, t('explore.when.tomorrow'), 'radio');
    await expectText(page, t('explore.results.emptyTitle'));
    await inspect(page, 'explore-empty');
    await page
      .getByRole('button', { name: t('explore.requestParking') })
      .last()
      .click();
    await expect(page.getByRole('textbox').first()).toHaveValue('Storgata 12, Oslo');
    await expectText(page, /2\.? feb.*08:00/i);

    await press(page, t('common.back'));
    await page.getByRole('button', { name: t('explore.findMarketplaces') }).click();
    await expect(page).toHaveURL(/\/marketplaces$/);
    await press(page, t('common.back'));
    await press(page, t('explore.myMarketplaces'));
    await expect(page).toHaveURL(/\/admin$/);
  },
);

test('a slow reply never overwrites a newer one', async ({ world, open, t }) => {
  await listSpaces(world, [
    { title: 'Alltid', location: fromCentre(200) },
    { title: 'Bare i morgen', windows: [{ weekday: 2, startMinute: 0, endMinute: 1440 }] },
  ]);
  const page = await open(await world.driver());
  await expectCount(page, t, 1);
  const isTonight = (url) =>
    isSearch(url) && url.searchParams.get('start') === oslo('2027-02-01 18:00');
  const release = await holdBack(page, isTonight);
  await press(page, t('explore.when.tonight'), 'radio');
  await expectText(page, t('explore.results.searching'));
  await press(page, t('explore.when.tomorrow'), 'radio');
  await expectCount(page, t, 2);

  const slowReply = page.waitForResponse((reply) => isTonight(new URL(reply.url())));
  release();
  expect((await (await slowReply).json()).items).toHaveLength(1);
  await page.waitForTimeout(500);
  await expect(cardOf(page, 'Bare i morgen')).toBeVisible();
  await expectCount(page, t, 2);
});

test('a late fix leaves a panned map alone, and locate goes to it', async ({ world, open, t }) => {
  const here = fromCentre(5000);
  await listSpaces(world, [{ title: 'Sentrum' }, { title: 'Hos meg', location: here }]);
  const slowFix = () => {
    const { geolocation } = navigator;
    const find = geolocation.getCurrentPosition.bind(geolocation);
    const fixed = new Promise((resolve) => (window.giveFix = resolve));
    geolocation.getCurrentPosition = (...args) => fixed.then(() => find(...args));
  };
  const page = await openPrepared(
    open,
    await world.driver(),
    (blank) => blank.addInitScript(slowFix),
    at(here),
  );
  await expectCount(page, t, 2);
  await dragFrom(page, [60, 300], [70, 40]);
  await page.evaluate(() => window.giveFix());
  await expect(page.locator('.leaflet-marker-icon:not([role])')).toHaveCount(1);
  await expect(page.getByText(t('explore.places.me'))).toHaveCount(0);

  await press(page, t('explore.map.searchHere'));
  await expectText(page, t('explore.places.area'));
  await expectCount(page, t, 1);
  await press(page, t('explore.location.locate'));
  await expect(cardOf(page, 'Hos meg')).toContainText(/meg0\sm/);
  await expect(page.getByRole('button', { name: /^Hos meg, 20/ })).toBeInViewport();
});

test('a returning driver sees spaces after one request, and has paid after five taps', async ({
  world,
  open,
  t,
}) => {
  const driver = await world.driver();
  await listSpaces(world, [{ title: 'Garasjeplass' }]);
  const page = await open(driver, '/', at(fromCentre(100)));
  await expectText(page, t('explore.places.me'));
  await expectCount(page, t, 1);

  const release = await holdBack(
    page,
    (url) => /^\/(api|config|socket)/.test(url.pathname) && !isSearch(url),
  );
  const searches = [];
  page.on('request', (request) => isSearch(new URL(request.url())) && searches.push(request.url()));
  await page.addInitScript(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await page.reload();
  await expect(cardOf(page, 'Garasjeplass')).toContainText(kroner(44));
  expect(searches).toEqual([expect.stringContaining('heightCm=160')]);
  release();

  await cardOf(page, 'Garasjeplass').click();
  await press(page, t('explore.space.book'));
  await confirmAndPay(page, t);
  expect(await page.evaluate(() => window.taps)).toBe(5);
  const { items } = await driver.get('/api/bookings?role=driver&when=upcoming');
  expect(items).toMatchObject([{ status: 'confirmed', totalOre: 4400 }]);
});

testInBothLanguages(
  'a failed search says so, and Retry brings the spaces',
  async ({ world, open, allowFault, t }) => {
    allowFault(/429/);
    await listSpaces(world, [{ title: 'Garasjeplass' }]);
    const refuse = (route) =>
      route.fulfill({ status: 429, json: { error: { code: 'rate_limited' } } });
    const page = await openPrepared(open, await world.driver(), (blank) =>
      blank.route(isSearch, refuse),
    );
    await expectText(page, t('errors.rate_limited'));
    await inspect(page, 'explore-failed');
    await page.unroute(isSearch);
    await press(page, t('common.retry'));
    await expect(cardOf(page, 'Garasjeplass')).toBeVisible();
  },
);
