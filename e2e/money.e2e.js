import { readFile } from 'node:fs/promises';
import { formatOre } from '../domain/format.js';
import { stay } from '../testing/world.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const STAND_IN_PAGE = {
  nb: { leave: 'Gå tilbake uten å fullføre', finish: 'Fullfør oppsettet', sum: 'Overført til deg' },
  en: { leave: 'Go back without finishing', finish: 'Finish set-up', sum: 'Transferred to you' },
};

testInBothLanguages(
  'an owner sets up payouts in two goes, and is told when Stripe pauses them',
  async ({ world, open, t, language }) => {
    const owner = await world.user();
    await owner.patch('/api/me', { language });
    const standIn = STAND_IN_PAGE[language];
    const page = await open(owner, '/payouts');
    async function expectState(state) {
      await expectText(page, t(`money.payouts.states.${state}.title`));
      await inspect(page, `payouts-${state}`);
    }

    await expectState('not_started');
    await press(page, t('money.payouts.start'));
    await expectText(page, standIn.finish);
    await inspect(page, 'stand-in-onboarding');
    await press(page, standIn.leave);
    await expectState('details_needed');
    await press(page, t('money.payouts.resume'));
    await press(page, standIn.finish);
    await expectState('active');

    await page.getByRole('button', { name: t('money.payouts.dashboard') }).click();
    await expectText(page, standIn.sum);
    await page.goBack();
    await expectText(page, t('money.payouts.states.active.title'));

    const { accountId } = await world.product.features.payouts.refresh(owner.id);
    await world.standIn.setAccount({ id: accountId, state: 'paused' });
    await expectState('paused');
  },
);

/** Three months of stays at two spaces, seen from noon on 1 April. */
async function rentOut(world) {
  const [owner, driver] = [await world.owner(), await world.driver()];
  const garage = await world.space(owner, { title: 'Garasjeplass med lader ved Sofienbergparken' });
  const yard = await world.space(owner, { title: '=1+1', priceOrePerHour: 1995 });
  const book = (space, start, end) => world.book(driver, space, stay(start, end));
  await book(garage, '2027-02-05 08:00', '2027-02-06 16:00');
  await book(garage, '2027-03-12 08:00', '2027-03-14 12:00');
  await book(garage, '2027-04-01 07:00', '2027-04-01 11:00');
  await book(garage, '2027-04-20 08:00', '2027-04-21 08:00');
  await book(yard, '2027-03-20 10:00', '2027-03-20 13:00');
  const cancelled = await book(yard, '2027-04-10 10:00', '2027-04-10 12:00');
  await driver.post(`/api/bookings/${cancelled.id}/cancel`, {});
  await world.setClock('2027-04-01 12:00');
  return { owner, driver };
}

testInBothLanguages(
  'earnings and payment history show where each krone is',
  async ({ world, open, t, language }) => {
    const money = (ore) => formatOre(ore, language);
    const { owner, driver } = await rentOut(world);

    const page = await open(owner, '/earnings');
    await expectText(page, money((await world.money()).transferredOre));
    await inspect(page, 'earnings');
    const download = page.waitForEvent('download');
    await press(page, t('money.earnings.download', { year: 2027 }));
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /^\ufeff\w+;.*\n'=1\+1;/s,
    );

    await page.getByRole('radio', { name: /april 2027/i }).click();
    await expectText(page, t('money.earnings.states.waiting'));
    const lines = page.getByRole('button', { name: /\d\d:\d\d/ });
    await expect(lines).toHaveCount(3);
    await lines.last().scrollIntoViewIfNeeded();
    await inspect(page, 'earnings-month');
    await page.getByRole('button', { name: '=1+1' }).first().click();
    await expect(lines).toHaveText([new RegExp(t('money.earnings.states.refunded'))]);

    await lines.click();
    await expect(page).toHaveURL(/\/bookings\/\w/);

    const history = await open(driver, '/payments');
    await expectText(history, t('money.refundReasons.cancelled'));
    await expect(history.getByText(money(4389), { exact: true })).toHaveCount(2);
    await inspect(history, 'payment-history');

    await history.getByRole('button', { name: '=1+1' }).first().click();
    await expect(history).toHaveURL(/\/bookings\/\w/);

    await history.goto('/earnings');
    await expectText(history, t('money.earnings.emptyTitle'));
    await inspect(history, 'earnings-empty');
    await page.goto('/payments');
    await expectText(page, t('money.history.emptyTitle'));
    await inspect(page, 'payment-history-empty');
  },
);
