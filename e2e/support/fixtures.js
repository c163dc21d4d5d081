import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startDemo } from '../../demo/index.js';
import { createLog } from '../../server/log.js';
import { openTestDatabase } from '../../testing/database.js';
import { createWorld } from '../../testing/world.js';
import { PHONE } from './inspect.js';
import { loadTexts } from './texts.js';

const WEB_BUILD = fileURLToPath(new URL('../../web', import.meta.url));
const LOCALES = { nb: 'nb-NO', en: 'en-GB' };

/** Collects console errors, crashes and attempts to reach another host, which are blocked. */
async function watch(context, faults) {
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`${message.text()} ${message.location().url}`);
  });
  context.on('weberror', (error) => faults.push(error.error().stack));
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => {
      faults.push(`Request to an outside host: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = base.extend({
  language: ['en', { option: true }],
  t: async ({ language }, use) => use(await loadTexts(language)),

  /** A server of the test's own, with its clock stopped at noon on 1 February 2027. */
  // eslint-disable-next-line no-empty-pattern
  world: async ({}, use) => {
    const log = createLog('error');
    const db = await openTestDatabase(log);
    const demo = await startDemo({ db, log, settings: { webDir: WEB_BUILD } });
    const world = createWorld(demo.url);
    await world.setClock('2027-02-01 12:00');
    await use({ ...world, db, product: demo.product, standIn: demo.standIn });
    await demo.close();
    await db.close();
  },

  /** Every fault fails the test, but for those that match a pattern given to `allowFault`. */
  // eslint-disable-next-line no-empty-pattern
  faults: async ({}, use) => {
    const faults = { seen: [], allowed: [] };
    await use(faults);
    expect(faults.seen.filter((fault) => !faults.allowed.some((p) => p.test(fault)))).toEqual([]);
  },
  allowFault: ({ faults }, use) => use((pattern) => faults.allowed.push(pattern)),

  /** `open(user, path)` gives a page on a phone of its own; signed out when `user` is null. */
  open: async ({ browser, world, language, faults }, use) => {
    const contexts = [];
    await use(async (user, path = '/', options = {}) => {
      const localStorage = user ? [{ name: 'session.token', value: user.token }] : [];
      const context = await browser.newContext({
        baseURL: world.url,
        viewport: PHONE,
        locale: LOCALES[language],
        timezoneId: 'Europe/Oslo',
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      await watch(context, faults.seen);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Declares a test once in Bokmål and once in English. */
export function testInBothLanguages(title, body) {
  for (const language of Object.keys(LOCALES)) {
    test.describe(language, () => {
      test.use({ language });
      test(title, body);
    });
  }
}

/** Presses the control with exactly this name. */
export const press = (scope, name, role = 'button') =>
  scope.getByRole(role, { name, exact: true }).click();

/** Waits for a text on the screen in front; those behind it stay in the page, hidden. */
export const expectText = (scope, text) =>
  expect(scope.getByText(text).filter({ visible: true }).first()).toBeVisible();

export { expect };
