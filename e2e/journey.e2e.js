// The newcomer's path, against the real `npm start` with its sample data and a running clock.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createWorld } from '../testing/world.js';
import { confirmAndPay } from './support/booking.js';
import { cardOf } from './support/explore.js';
import { test as base, expect, expectText, press } from './support/fixtures.js';
import { inspect } from './support/inspect.js';
import { field } from './support/owner.js';
import { register } from './support/signIn.js';

async function printedUrl(output) {
  for await (const line of createInterface(output)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('npm start ended without printing its URL');
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  world: async ({}, use) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'naboplass-journey-'));
    const npm = spawn('npm', ['start'], {
      env: { ...process.env, PORT: '0', DATA_DIR: folder, DEMO_DATABASE_URL: '' },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    const closed = once(npm, 'close');
    const url = await printedUrl(npm.stdout);
    npm.stdout.resume();
    await use(createWorld(url));
    // As Ctrl-C does: to npm and all that it started.
    process.kill(-npm.pid, 'SIGINT');
    await closed;
    await rm(folder, { recursive: true, force: true });
  },
});

const TITLE = 'Plassen til Ola';

async function listSpace(page, t) {
  await press(page, t('common.tabs.MySpaces'), 'tab');
  await press(page, t('owner.addAnother'));
  await field(page, t, 'address').fill('storgata 12');
  await page.getByText('0182 Oslo').first().click();
  await expect(page.getByRole('radio', { name: 'Sentrum og Grønland' })).toBeChecked();
  await press(page, t('common.continue'));
  await field(page, t, 'title').fill(TITLE);
  await press(page, t('common.continue'));
  await press(page, t('owner.hours.presets.always'), 'radio');
  await press(page, t('common.continue'));
  await field(page, t, 'priceOrePerHour').fill('19,90');
  for (const step of ['photos', 'preview']) {
    await press(page, t('common.continue'));
    await expectText(page, t(`owner.steps.${step}.title`));
  }
  await press(page, t('owner.form.publish'));
  await expect(page.getByRole('button', { name: t('owner.form.publish') })).toHaveCount(0);
}

test.use({ language: 'nb' });

test('after npm start, an owner lists a space, and a new user finds, books, pays and cancels it', async ({
  world,
  open,
  t,
}) => {
  test.setTimeout(420_000);
  const owner = await open(null);
  await press(owner, t('auth.signIn'));
  await owner.getByRole('button', { name: /^Utleier:/ }).click();
  await listSpace(owner, t);

  const page = await open(null);
  await register(page, t, { email: 'ny@example.no' });
  await expect(cardOf(page, TITLE)).toBeAttached();
  await inspect(page, 'explore-sample');
  await cardOf(page, TITLE).click();
  await press(page, t('explore.space.book'));
  await press(page, t('vehicles.add'));
  await page.getByLabel(t('vehicles.plate')).fill('el 54321');
  await press(page, t('vehicles.kinds.small'), 'radio');
  await press(page, t('common.save'));

  const before = await world.money();
  await confirmAndPay(page, t);
  expect((await world.money()).chargedOre - before.chargedOre).toBe(4378);

  // A stay from now may have started already, so the one to cancel is the next day's.
  await press(page, t('bookings.actions.again'));
  await confirmAndPay(page, t);
  await press(page, t('common.back'));
  await press(page, t('bookings.periods.upcoming'), 'radio');
  await cardOf(page, TITLE).last().click();
  await press(page, t('bookings.actions.cancel'));
  await press(page, t('bookings.cancel.confirm'));
  await expectText(page, t('bookings.next.cancelled.byYou'));
  await expectText(page, t('money.lines.refund.title'));
  expect((await world.money()).refundedOre).toBeGreaterThan(before.refundedOre);
});
