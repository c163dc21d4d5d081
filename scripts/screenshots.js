// `npm run screenshots` retakes docs/screenshots from the demo's sample data, in Chromium.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { webBuild } from '../cli/webBuild.js';
import { startDemo } from '../demo/index.js';
import { SAMPLE_ACCOUNTS, seedSample } from '../demo/sample/index.js';
import { osloInstant } from '../domain/time.js';
import { cardOf } from '../e2e/support/explore.js';
import { press } from '../e2e/support/fixtures.js';
import { PHONE } from '../e2e/support/inspect.js';
import { loadTexts } from '../e2e/support/texts.js';
import { createLog } from '../server/log.js';
import { openTestDatabase } from '../testing/database.js';
import { findChromium } from '../testing/programs.js';
import { inRoot } from './programs.js';

const FOLDER = inRoot('docs/screenshots');
const MOMENT = osloInstant('2027-03-17', 10 * 60);
const GARAGE = 'Garasjeplass med elbillader';
const OVERVIEW = ['explore', 'space', 'booking', 'my-spaces'];
const SCALE = 2;
const GAP = 24 * SCALE;
const SETTLE_MS = 1500;
const PATIENCE_MS = 90_000;

const t = await loadTexts('en');
const openTab = (page, name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();

/** Each account's walk through the app. `take(name)` saves the screen in front. */
const WALKS = {
  async driver(page, take) {
    await cardOf(page, GARAGE).first().waitFor();
    await take('explore');
    await cardOf(page, GARAGE).first().click();
    await take('space');
    await press(page, t('explore.space.book'));
    await take('summary');
    await page.goto('/bookings');
    await press(page, t('bookings.periods.upcoming'), 'radio');
    await cardOf(page, GARAGE)
      .filter({ hasText: t('bookings.status.confirmed') })
      .first()
      .click();
    await take('booking');
    await press(page, t('bookings.actions.cancel'));
    await take('cancel');
  },
  async owner(page, take) {
    await openTab(page, 'MySpaces');
    await take('my-spaces');
    await press(page, t('owner.card.edit', { title: GARAGE }));
    await press(page, t('owner.steps.hours.name'), 'tab');
    await take('hours');
    await page.goto('/earnings');
    await take('earnings');
  },
  async admin(page, take) {
    await press(page, t('explore.myMarketplaces'));
    await take('admin');
    await page
      .getByRole('button', { name: t('community.admin.sections.pending.title') })
      .filter({ hasText: /\d/ })
      .click();
    await take('applicants');
  },
};

const save = (image, name) =>
  image.png({ palette: true, dither: 0.4 }).toFile(path.join(FOLDER, `${name}.png`));

async function signIn(browser, url, account) {
  const page = await browser.newPage({
    baseURL: url,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    geolocation: { latitude: 59.9228, longitude: 10.7585 },
    permissions: ['geolocation'],
  });
  page.setDefaultTimeout(PATIENCE_MS);
  await page.goto('/');
  await press(page, t('auth.signIn'));
  await page.getByRole('button', { name: account.name }).click();
  return page;
}

/** Waits for the screen's data, and then for its photos, map and animations. */
async function settle(page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
}

async function takeAll(browser, url) {
  const pictures = {};
  for (const account of SAMPLE_ACCOUNTS) {
    const page = await signIn(browser, url, account);
    await WALKS[account.role](page, async (name) => {
      await settle(page);
      pictures[name] = await page.screenshot();
      await save(sharp(pictures[name]), name);
    });
    await page.close();
  }
  return pictures;
}

async function sideBySide(pictures) {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
  );
  const phones = pictures.map(async (picture, index) => ({
    input: await sharp(picture)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (width + GAP),
    top: GAP,
  }));
  const size = { width: pictures.length * (width + GAP) + GAP, height: height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: '#2F276A' } }).composite(
    await Promise.all(phones),
  );
}

const webDir = await webBuild();
const dataDir = await mkdtemp(path.join(tmpdir(), 'naboplass-screenshots-'));
const log = createLog('error');
const db = await openTestDatabase(log);
const demo = await startDemo({
  db,
  dataDir,
  log,
  stoppedAt: MOMENT,
  settings: { webDir, sampleAccounts: SAMPLE_ACCOUNTS },
});
const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
try {
  await demo.product.features.gazetteer.ensureTowns();
  await seedSample(demo);
  demo.product.clock.stopAt(MOMENT);
  await mkdir(FOLDER, { recursive: true });
  const pictures = await takeAll(browser, demo.url);
  await save(await sideBySide(OVERVIEW.map((name) => pictures[name])), 'overview');
  console.log(`The screenshots are in ${FOLDER}`);
} finally {
  await browser.close();
  await demo.close();
  await db.close();
  await rm(dataDir, { recursive: true, force: true });
}
