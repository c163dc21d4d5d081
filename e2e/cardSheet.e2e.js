import { formatOre } from '../domain/format.js';
import { stay } from '../testing/world.js';
import { expect, expectText, press, testInBothLanguages } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

async function openCheckout(world, open) {
  const driver = await world.driver();
  const space = await world.space(await world.owner());
  const checkout = await world.checkout(
    driver,
    space,
    stay('2027-02-05 10:00', '2027-02-05 13:00'),
  );
  return open(driver, `/checkouts/${checkout.id}`);
}

testInBothLanguages(
  'the test sheet is marked, and pays by way of 3-D Secure',
  async ({ world, open, t, language }) => {
    const page = await openCheckout(world, open);
    await press(page, t('bookings.checkout.pay', { amount: formatOre(6600, language) }));
    await expectText(page, t('money.testSheet.notice'));
    await inspect(page, 'test-sheet');
    await press(page, t('money.testSheet.requires_action'));
    await expectText(page, t('money.testSheet.atBank'));
    await inspect(page, 'test-sheet-bank');
    await press(page, t('money.testSheet.approve'));
    await expect(page).toHaveURL(/\/bookings\/\w/);
    expect((await world.money()).chargedOre).toBe(6600);
  },
);

/** Plays Stripe.js, whose first card is declined and whose second pays at the stand-in. */
function playStripeJs() {
  const outcomes = ['decline', 'success'];
  const nothing = () => {};
  const element = {
    mount: (node) => (node.textContent = 'Card fields'),
    on: (event, handler) => event === 'ready' && setTimeout(handler),
    off: nothing,
    destroy: nothing,
  };
  async function confirmPayment({ elements: { clientSecret } }) {
    const outcome = outcomes.shift();
    await fetch('/demo/pay', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ clientSecret, outcome }),
    });
    return outcome === 'success'
      ? {}
      : { error: { type: 'card_error', message: 'Not enough funds' } };
  }
  window.Stripe = () => ({
    elements: ({ clientSecret }) => ({ clientSecret, create: () => element, update: nothing }),
    confirmPayment,
    confirmCardPayment: nothing,
    createPaymentMethod: nothing,
    createToken: nothing,
  });
}

testInBothLanguages(
  'with real keys the Payment Element takes another card after a decline',
  async ({ world, open, t, language }) => {
    const page = await openCheckout(world, open);
    await page.addInitScript(playStripeJs);
    await page.route('**/config', (route) =>
      route.fulfill({ json: { payments: 'stripe', stripePublishableKey: 'pk_test_1' } }),
    );
    await page.reload();
    const amount = formatOre(6600, language);
    await press(page, t('bookings.checkout.pay', { amount }));

    const dialog = page.getByRole('dialog');
    await expectText(dialog, 'Card fields');
    await press(dialog, t('money.card.pay', { amount }));
    await expectText(dialog, 'Not enough funds');
    await inspect(page, 'payment-element');
    await press(dialog, t('money.card.pay', { amount }));
    await expect(page).toHaveURL(/\/bookings\/\w/);
    expect((await world.money()).chargedOre).toBe(6600);
  },
);
