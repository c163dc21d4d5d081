// The operator has given 10 kr of each 66 kr back in Stripe's dashboard, so 56 kr are left.
import { formatOre } from '../domain/format.js';
import { movedAtStripe } from '../testing/stripeBooks.js';
import { stay } from '../testing/world.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

async function scene(world, spaceFields) {
  await world.setClock('2027-02-01 09:00');
  const [owner, driver] = [await world.owner(), await world.driver()];
  const space = await world.space(owner, spaceFields);
  const booking = await world.book(driver, space, stay('2027-02-03 10:00', '2027-02-03 13:00'));
  await world.standIn.client.refunds.create({
    payment_intent: booking.payment.processorIntentId,
    amount: 1000,
  });
  await world.product.sweep.settle();
  const refunds = async () => (await movedAtStripe(world.standIn, booking)).refunds;
  const expectRestRefunded = () => expect.poll(refunds).toEqual([1000, 5600]);
  return { owner, driver, space, path: `/bookings/${booking.id}`, expectRestRefunded };
}

testInBothLanguages('cancelling shows what is left', async ({ world, open, t, language }) => {
  const { driver, path, expectRestRefunded } = await scene(world);
  const page = await open(driver, path);
  await press(page, t('bookings.actions.cancel'));
  await expectText(page, t('bookings.cancel.remainder', { amount: formatOre(5600, language) }));
  await inspect(page, 'cancel-remainder');
  await press(page, t('bookings.cancel.confirm'));
  await expectRestRefunded();
});

testInBothLanguages('rejecting shows what is left', async ({ world, open, t, language }) => {
  const { owner, path, expectRestRefunded } = await scene(world, { instantBook: false });
  const page = await open(owner, path);
  await press(page, t('bookings.reject'));
  await expectText(page, t('bookings.cancel.remainder', { amount: formatOre(5600, language) }));
  await press(page.getByRole('dialog'), t('bookings.rejectConfirm'));
  await expectRestRefunded();
});

testInBothLanguages('refunding shows what is left', async ({ world, open, t, language }) => {
  const { owner, path, expectRestRefunded } = await scene(world);
  await world.setClock('2027-02-03 14:00');
  const page = await open(owner, path);
  const left = formatOre(5600, language);
  await press(page, t('bookings.actions.refund'));
  await expectText(page, t('bookings.refundMessage', { total: left, rent: left }));
  await press(page, t('bookings.refundConfirm', { total: left }));
  await expectRestRefunded();
});

testInBothLanguages('a pause cancels for what is left', async ({ world, open, t, language }) => {
  const { owner, space, expectRestRefunded } = await scene(world);
  const page = await open(owner, '/my-spaces');
  await press(page, t('owner.card.more', space));
  await press(page, t('owner.card.pause'));
  await press(page, t('owner.clash.refund', { amount: formatOre(5600, language) }), 'checkbox');
  await press(page, t('owner.clash.saveAndCancel', { count: 1 }));
  await expectText(page, t('owner.card.done.pause'));
  await expectRestRefunded();
});
