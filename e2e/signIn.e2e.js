import { register } from './support/signIn.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

testInBothLanguages(
  'acceptance check 1: a fresh install signs in, in the language of the device',
  async ({ open, t, language }) => {
    const page = await open(null);
    await register(page, t, { email: 'Kari@Example.no', onPage: (name) => inspect(page, name) });
    await expect(page.locator('html')).toHaveAttribute('lang', language);

    await press(page, t('common.tabs.Bookings'), 'tab');
    await expectText(page, t('bookings.empty.messageExplore'));
    await inspect(page, 'bookings-empty');
    await press(page, t('common.tabs.MySpaces'), 'tab');
    await expectText(page, t('owner.emptyMessage'));
  },
);

testInBothLanguages(
  'a link opened while signed out is followed after signing in',
  async ({ open, t }) => {
    const page = await open(null, '/vehicles');
    await register(page, t, { email: 'ola@example.no' });
    await expectText(page, t('vehicles.emptyTitle'));
  },
);
