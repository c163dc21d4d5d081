import { readFileSync } from 'node:fs';
import { confirmAndPay } from './support/booking.js';
import {
  cardOf,
  dragFrom,
  fromCentre,
  listSpaces,
  markersOf,
  openPrepared,
} from './support/explore.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

test('300 spaces in view are clustered and capped, and the list holds them all', async ({
  world,
  open,
  t,
}) => {
  const grid = Array.from({ length: 300 }, (_, i) => ({
    title: `Plass ${i}`,
    location: fromCentre((Math.floor(i / 15) - 10) * 20, ((i % 15) - 7) * 20),
  }));
  await listSpaces(world, grid);
  const page = await open(await world.driver());
  await expectText(page, t('explore.results.many', { number: 100 }));
  const list = page.locator('[aria-busy]').filter({ has: cardOf(page, /^Plass/) });
  await expect(async () => {
    await list.evaluate((element) =>
      element.scrollTo({ top: element.scrollHeight, y: element.scrollHeight }),
    );
    await expect(page.getByText(t('explore.results.count', { count: 300 }))).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });

  const labels = () => markersOf(page).evaluateAll((all) => all.map((marker) => marker.ariaLabel));
  const sizes = (await labels()).map((label) => parseInt(label) || 1);
  expect(sizes.length).toBeLessThan(40);
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThanOrEqual(300);
  await inspect(page, 'clusters');

  // Zoomed in, all 300 stand apart.
  await page.getByRole('group', { name: t('explore.map.label') }).focus();
  await expect(async () => {
    await page.keyboard.press('+');
    expect((await labels()).filter((label) => parseInt(label))).toEqual([]);
  }).toPass({ intervals: [500] });
  expect((await labels()).length).toBeLessThanOrEqual(41);
});

test('pins and cards stay in step, and a title stays text', async ({ world, open, t }) => {
  const markup = '<img src=x onerror="document.title=1">';
  const near = [1, 2, 3, 4, 5, 6].map((i) => ({
    title: `Nær ${i}`,
    location: fromCentre(0, -30 * i),
  }));
  await listSpaces(world, [...near, { title: markup, location: fromCentre(0, 190) }]);
  const page = await open(await world.driver());
  const pin = page.getByRole('button', { name: `${markup}, 20` });
  await expect(cardOf(page, markup)).not.toBeInViewport();
  const { width } = await pin.boundingBox();
  await pin.click();
  await expect(cardOf(page, markup)).toBeInViewport({ ratio: 0.9 });
  await expect.poll(async () => (await pin.boundingBox()).width).toBeGreaterThan(width);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
  await inspect(page, 'pin-chosen');

  // The space at the top of the list comes out of its cluster.
  await cardOf(page, markup).hover();
  await page.mouse.wheel(0, 3 * 108);
  await expect(page.getByRole('button', { name: /^Nær 3, 20/ })).toBeVisible();

  const heading = page.getByRole('heading', { name: t('explore.results.count', { count: 7 }) });
  const { x, y } = await heading.boundingBox();
  await dragFrom(page, [x + 20, y], [0, -260]);
  await expect(page.getByRole('button', { name: t('explore.results.collapse') })).toBeVisible();
});

testInBothLanguages(
  'a failed map still leads to a booking',
  async ({ world, open, allowFault, t }) => {
    allowFault(/No canvas/);
    await listSpaces(world, [{ title: 'Garasjeplass' }]);
    const breakMap = () => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (...args) {
        if (this.closest('.leaflet-container')) throw new Error('No canvas');
        return getContext.apply(this, args);
      };
    };
    const page = await openPrepared(open, await world.driver(), (blank) =>
      blank.addInitScript(breakMap),
    );
    await expect(cardOf(page, 'Garasjeplass')).toBeVisible();
    await expect(page.locator('.leaflet-container')).toHaveCount(0);
    await inspect(page, 'no-map');
    await cardOf(page, 'Garasjeplass').click();
    await press(page, t('explore.space.book'));
    await confirmAndPay(page, t);
  },
);

test('the operator’s tiles are shown with their credit, and our own map when they fail', async ({
  world,
  open,
  allowFault,
}) => {
  allowFault(/\/tiles\//);
  const config = {
    ...(await world.visitor.get('/config')),
    tileUrl: '/tiles/{z}/{x}/{y}.png',
    tileCredit: '© <b>Kart</b>',
  };
  const openWithTiles = async (tile) =>
    openPrepared(open, await world.driver(), async (blank) => {
      await blank.route('/config', (route) => route.fulfill({ json: config }));
      await blank.route('/tiles/**', (route) => route.fulfill(tile));
    });

  const working = await openWithTiles({
    contentType: 'image/png',
    body: readFileSync(new URL('../mobile/assets/logo.png', import.meta.url)),
  });
  await expect(working.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expectText(working, config.tileCredit);
  await expect(working.locator('canvas')).toHaveCount(0);

  const failing = await openWithTiles({ status: 404 });
  await failing.waitForResponse('/tiles/**');
  await expect(failing.getByText(config.tileCredit)).toHaveCount(0);
  await expect(failing.locator('canvas')).toBeVisible();
});
