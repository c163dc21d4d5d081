import { TEXTS } from '../server/accounts/pages/texts.js';
import { startSignIn } from '../testing/signIn.js';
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

testInBothLanguages(
  "a forgotten password is replaced through the operator's link",
  async ({ world, open, t, language }) => {
    const { links, notices, forms, labels } = TEXTS[language];
    const account = { email: 'glemsk@example.no', password: 'et nytt og langt passord' };
    await startSignIn(world.url).token('register', { ...account, password: 'et glemt passord' });

    const page = await open(null);
    await press(page, t('auth.signIn'));
    await press(page, links.forgot, 'link');
    await expectText(page, notices.askOperator.text);
    await inspect(page, 'forgot-password');

    const link = new URL(await world.product.features.accounts.resetLinkFor(account.email));
    link.searchParams.set('ui_locales', language);
    await page.goto(link.href);
    await page.getByLabel(labels.password, { exact: true }).fill(account.password);
    await inspect(page, 'reset-password');
    await press(page, forms.reset.submit);
    await expectText(page, notices.passwordChanged.text);
    expect(await startSignIn(world.url).token('authorize', account)).toEqual(expect.any(String));
  },
);
