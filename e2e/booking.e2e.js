import { oslo, stay } from '../testing/world.js';
import { confirm, confirmAndPay, kroner, summaryPath } from './support/booking.js';
import { expect, expectText, press, test, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const THREE_HOURS = stay('2027-02-03 12:00', '2027-02-03 15:00');

async function scene(world, spaceFields) {
  const [owner, driver] = [await world.owner(), await world.driver()];
  return { owner, driver, space: await world.space(owner, spaceFields) };
}

function expectRow(page, label, value) {
  const row = page.getByText(label, { exact: true }).filter({ visible: true }).locator('../..');
  return expect(row).toContainText(value, { useInnerText: true });
}

testInBothLanguages(
  'acceptance check 4: the summary shows rent, fee and total',
  async ({ world, open, t }) => {
    const { driver, space } = await scene(world);
    const page = await open(driver, summaryPath(space, THREE_HOURS));
    await expectRow(page, t('common.rent'), kroner(60));
    await expectRow(page, t('common.fee'), kroner(6));
    await expectRow(page, t('common.total'), kroner(66));
    await expect(page.getByRole('button', { name: t('bookings.confirm') })).toBeDisabled();
    await inspect(page, 'summary');

    await page.getByRole('button', { name: new RegExp(`^${t('common.until')} `) }).click();
    await inspect(page, 'stay');
    await page.getByLabel(t('common.timeOf', { label: t('common.until') })).selectOption('16:15');
    await press(page, t('common.useTimes'));
    await expectRow(page, t('common.total'), kroner(110));

    await page.getByRole('button', { name: new RegExp(`^${t('common.until')} `) }).click();
    await press(page, t('common.hours', { hours: 8 }), 'radio');
    await press(page, t('common.useTimes'));
    await expectRow(page, t('common.total'), kroner(176));
  },
);

testInBothLanguages(
  'acceptance check 6: an overlapping stay is refused',
  async ({ world, open, t, allowFault }) => {
    allowFault(/409/);
    const { driver, space } = await scene(world);
    const wanted = stay('2027-02-03 11:00', '2027-02-03 13:00');
    const page = await open(driver, summaryPath(space, wanted));
    await expect(page.getByRole('checkbox')).toBeEnabled();
    const first = await world.driver('First');
    await world.book(first, space, stay('2027-02-03 10:00', '2027-02-03 12:00'));
    await confirm(page, t);
    await expectText(page, t('errors.unavailable'));
    await expect(page.getByRole('button', { name: t('bookings.confirm') })).toHaveCount(0);
    await inspect(page, 'summary-refused');

    await press(page, t('bookings.changeTimes'));
    await page.getByLabel(t('common.timeOf', { label: t('common.from') })).selectOption('12:00');
    await press(page, t('common.useTimes'));
    await expect(page.getByRole('checkbox')).toBeEnabled();
    await expect(page.getByText(t('errors.unavailable'))).toHaveCount(0);
  },
);

testInBothLanguages(
  'acceptance check 7: a free space is booked without a payment sheet',
  async ({ world, open, t }) => {
    const { owner, driver, space } = await scene(world, { priceOrePerHour: 0 });
    const onRequest = await world.space(owner, { priceOrePerHour: 0, instantBook: false });
    const page = await open(driver, summaryPath(space, THREE_HOURS));
    await confirm(page, t);
    await expectText(page, t('bookings.status.confirmed'));

    await page.goto(summaryPath(onRequest, THREE_HOURS));
    await confirm(page, t);
    await expectText(page, t('bookings.status.pending'));
    expect((await world.money()).chargedOre).toBe(0);

    const ownerPage = await open(owner, new URL(page.url()).pathname);
    await expectText(ownerPage, t('bookings.accept'));
    await inspect(ownerPage, 'booking-pending');
    await press(ownerPage, t('bookings.accept'));
    await expectText(page, t('bookings.events.accept'));
  },
);

testInBothLanguages(
  'acceptance check 8: cancelling 48 hours ahead refunds in full',
  async ({ world, open, t }) => {
    const { driver, space } = await scene(world, { accessNote: 'Port 4711' });
    await world.book(driver, space, THREE_HOURS);
    const page = await open(driver, '/bookings');
    await expectText(page, space.title);
    await inspect(page, 'bookings');
    await page
      .getByRole('button', { name: t('bookings.with.driver', { name: 'Ola Owner' }) })
      .click();
    await expectText(page, t('bookings.price'));
    await inspect(page, 'booking');

    await press(page, t('bookings.actions.cancel'));
    await expectText(page, t('bookings.cancel.inFull', { amount: '66 kr' }));
    await inspect(page, 'cancel');
    await press(page, t('bookings.cancel.confirm'));
    await expectText(page, t('bookings.next.cancelled.byYou'));
    await expectRow(page, t('money.lines.refund.title'), kroner(66));
    expect(await world.money()).toMatchObject({ chargedOre: 6600, refundedOre: 6600 });

    await press(page, t('bookings.actions.receipt'));
    await expectText(page, t('bookings.receipt.title', { number: 1 }));
    await expectRow(page, t('bookings.receipt.net'), kroner(0));
    await inspect(page, 'receipt');
  },
);

testInBothLanguages(
  'a declined card and a closed app still end in one booking',
  async ({ world, open, t }) => {
    const { driver, space } = await scene(world);
    const page = await open(driver, summaryPath(space, THREE_HOURS));
    await confirm(page, t);
    await press(page, t('money.testSheet.decline'));
    await expectText(page, t('bookings.checkout.declined'));
    await inspect(page, 'checkout');

    await page.goto('/bookings');
    await expectText(page, t('bookings.checkout.resume'));
    await inspect(page, 'bookings-held');
    await press(page, t('bookings.checkout.resume'));
    await expectText(page, t('bookings.checkout.otherCard'));
    const [held] = (await driver.get('/api/checkouts')).items;
    await world.pay(await driver.get(`/api/checkouts/${held.id}`), 'success', 'never');
    await expectText(page, t('bookings.price'));
    expect((await driver.get('/api/bookings')).items).toHaveLength(1);
    expect((await world.money()).chargedOre).toBe(6600);
  },
);

testInBothLanguages(
  'a driver stays longer, claims, and is refunded by the owner',
  async ({ world, open, t }) => {
    const { owner, driver, space } = await scene(world, { accessNote: 'Port 4711' });
    const booking = await world.book(driver, space, THREE_HOURS);
    await world.setClock('2027-02-03 12:10');
    const page = await open(driver, `/bookings/${booking.id}`);
    await expectText(page, 'Port 4711');
    await inspect(page, 'booking-active');
    await press(page, t('bookings.actions.extend'));
    await confirmAndPay(page, t);
    await press(page, t('bookings.earlierStay'));

    await press(page, t('bookings.actions.claim'));
    await page.getByLabel(t('bookings.claim.whatHappened')).fill('Det sto en annen bil der.');
    await inspect(page, 'claim');
    await press(page, t('bookings.claim.send'));
    const ownerPage = await open(owner, `/bookings/${booking.id}`);
    await expectText(ownerPage, 'Det sto en annen bil der.');
    await inspect(ownerPage, 'booking-claimed');
    await press(ownerPage, t('bookings.actions.refund'));
    await press(ownerPage, t('bookings.refundConfirm', { total: '66 kr' }));
    await expectText(page, t('bookings.claim.states.refunded'));
    expect(await world.money()).toMatchObject({ chargedOre: 8800, refundedOre: 6600 });
  },
);

test('a changed price is shown again unticked, and a changed refund is asked again', async ({
  world,
  open,
  t,
  allowFault,
}) => {
  allowFault(/409/);
  const { owner, driver, space } = await scene(world);
  const page = await open(driver, summaryPath(space, THREE_HOURS));
  await expect(page.getByRole('checkbox')).toBeEnabled();
  await owner.patch(`/api/spaces/${space.id}`, { priceOrePerHour: 3000 });
  await confirm(page, t);
  await expectText(page, t('errors.quote_changed'));
  await expectRow(page, t('common.total'), kroner(99));
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  expect((await world.money()).chargedOre).toBe(0);

  await confirmAndPay(page, t);
  await press(page, t('bookings.actions.cancel'));
  await expectText(page, t('bookings.cancel.inFull', { amount: '99 kr' }));
  await world.setClock('2027-02-02 12:00:01');
  await press(page, t('bookings.cancel.confirm'));
  await expectText(page, t('errors.refund_changed'));
  await expectText(page, /You get the fee back, 9\skr/);
  await press(page, t('bookings.cancel.confirm'));
  await expectText(page, t('bookings.next.cancelled.byYou'));
  expect((await world.money()).refundedOre).toBe(900);
});

testInBothLanguages(
  'a hold that runs out says so, and leads back to what is left of the stay',
  async ({ world, open, t }) => {
    const { driver, space } = await scene(world);
    const held = await world.checkout(driver, space, stay('2027-02-01 12:05', '2027-02-01 14:05'));
    const page = await open(driver, `/checkouts/${held.id}`);
    await expectText(page, /^(15:00|14:5\d)$/);
    await world.setClock('2027-02-01 12:15');
    await expectText(page, t('bookings.checkout.endedTitle'));
    await inspect(page, 'checkout-ended');
    await press(page, t('bookings.checkout.startAgain'));
    await confirmAndPay(page, t);
    await expectRow(page, t('common.from'), '12:20');
    await expectRow(page, t('common.until'), '14:05');
  },
);

test('a device in New York shows and picks Norwegian time', async ({ world, open, t }) => {
  await world.setClock('2027-06-01 12:00');
  const { driver, space } = await scene(world);
  const path = summaryPath(space, stay('2027-06-10 08:00', '2027-06-10 11:00'));
  const page = await open(driver, path, { timezoneId: 'America/New_York' });
  await page.getByRole('button', { name: /^From / }).click();
  await page.getByLabel('From, date').fill('2027-06-15');
  await page.getByLabel('From, time').selectOption('10:00');
  await press(page, t('common.useTimes'));
  await confirmAndPay(page, t);
  await expectRow(page, 'From', /15 Jun, 10:00.*Norwegian time/s);
  await expectRow(page, 'Until', /15 Jun, 13:00/);
  const [booking] = (await driver.get('/api/bookings')).items;
  expect([booking.start, booking.end]).toEqual([
    oslo('2027-06-15 10:00'),
    '2027-06-15T11:00:00.000Z',
  ]);
});
