import * as Stripe from '@stripe/stripe-react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CardSheet from '../components/money/CardSheet';
import { shareFile } from '../platform/share';
import { createStore } from '../store';
import { navigationRef } from '../utils/navigationRef';
import { openScreen, press, stayInDays, world } from './support/app';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('../platform/share');

afterEach(() => jest.clearAllMocks());

async function heldCheckout() {
  const [owner, driver] = [await world.owner(), await world.driver()];
  const checkout = await world.checkout(driver, await world.space(owner), stayInDays(3));
  const current = () => driver.get(`/api/checkouts/${checkout.id}`);
  return { owner, driver, checkout, current };
}

/** Opens the card sheet, and gives a promise of the outcome that it closes with. */
const openSheet = (checkout) =>
  new Promise((onClose) =>
    render(
      <SafeAreaProvider>
        <Provider store={createStore()}>
          <CardSheet checkout={checkout} onClose={onClose} />
        </Provider>
      </SafeAreaProvider>,
    ),
  );

describe("Stripe's native sheet", () => {
  const realFetch = globalThis.fetch;

  // The server says that it has real keys; the sheet's native side is played by each test.
  beforeEach(() => {
    globalThis.fetch = (request, options) =>
      request.url?.endsWith('/config')
        ? Promise.resolve(Response.json({ payments: 'stripe', stripePublishableKey: 'pk_test_1' }))
        : realFetch(request, options);
    Stripe.initPaymentSheet.mockResolvedValue({});
  });
  afterEach(() => {
    globalThis.fetch = realFetch;
  });

  const sheetDoes = (outcome, result) =>
    Stripe.presentPaymentSheet.mockImplementationOnce(async () => {
      const [{ paymentIntentClientSecret }] = Stripe.initPaymentSheet.mock.lastCall;
      if (outcome) await world.pay({ clientSecret: paymentIntentClientSecret }, outcome);
      return result;
    });

  test('cancel and failure keep the hold, and success then books', async () => {
    const { driver, checkout, current } = await heldCheckout();
    await openScreen(driver, 'Checkout', { checkoutId: checkout.id });

    sheetDoes(null, { error: { code: 'Canceled' } });
    await press('Pay 66 kr');
    await waitFor(() => expect(Stripe.presentPaymentSheet).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Pay 66 kr', disabled: false });
    expect(await current()).toMatchObject({ status: 'held', paymentStatus: 'requires_payment' });

    sheetDoes('decline', { error: { code: 'Failed' } });
    await press('Pay 66 kr');
    await screen.findByText(/The card was declined/);
    expect(await current()).toMatchObject({ status: 'held', paymentStatus: 'failed' });

    sheetDoes('success', {});
    await press('Try another card');
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('BookingDetail'));
    expect(await current()).toMatchObject({ status: 'booked', paymentStatus: 'succeeded' });

    expect(Stripe.presentPaymentSheet).toHaveBeenCalledTimes(3);
    expect(Stripe.initStripe).toHaveBeenCalledWith({
      publishableKey: 'pk_test_1',
      urlScheme: 'naboplass',
    });
    expect(Stripe.initPaymentSheet.mock.lastCall[0]).toMatchObject({
      customerId: expect.stringMatching(/^cus_/),
      customerSessionClientSecret: expect.stringMatching(/^cuss_secret_/),
      returnURL: 'naboplass://stripe-redirect',
    });
  });

  test('the link back from 3-D Secure is handed to Stripe', async () => {
    const url = 'naboplass://stripe-redirect?payment_intent=pi_1';
    Stripe.presentPaymentSheet.mockImplementationOnce(async () => {
      for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
      return {};
    });
    await openSheet((await heldCheckout()).checkout);
    expect(Stripe.handleURLCallback).toHaveBeenCalledWith(url);
  });

  test('a sheet that cannot be prepared is not shown, and is no decline', async () => {
    Stripe.initPaymentSheet.mockResolvedValue({ error: { code: 'Failed' } });
    expect(await openSheet((await heldCheckout()).checkout)).toBe('timeout');
    expect(Stripe.presentPaymentSheet).not.toHaveBeenCalled();
  });
});

test('the test sheet is marked, and pays by way of 3-D Secure', async () => {
  const { checkout, current } = await heldCheckout();
  const outcome = openSheet(checkout);
  await screen.findByText(/no real money moves/);
  await press('3-D Secure');
  await screen.findByText(/The bank wants you to approve/);
  expect((await current()).status).toBe('held');
  await press('Approve the payment');
  expect(await outcome).toBe('submitted');
  expect((await current()).status).toBe('booked');
  expect(Stripe.initStripe).not.toHaveBeenCalled();
});

test('payout set-up opens the browser, and shows the new state on return', async () => {
  openAuthSessionAsync.mockImplementation(async (url) => {
    await fetch(url);
    await fetch(url, { method: 'POST', body: new URLSearchParams({ finished: true }) });
  });
  await openScreen(await world.user(), 'Payouts');
  await press('Set up payouts');
  await screen.findByText('You are ready to get paid');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.any(String), 'naboplass://payouts');
});

test('earnings show a booking, and share the year with the mark that Excel needs', async () => {
  const { owner, checkout } = await heldCheckout();
  await world.pay(checkout);
  const { years } = await owner.get('/api/earnings');
  await openScreen(owner, 'Earnings');
  if (years.length > 1) await press(String(years[0]), 'radio');
  await screen.findByText(/^Goes to you/);
  await press(`Download ${years[0]} as CSV`);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.lastCall[0].content).toMatch(/^\ufeff\w+;.*\r\nGarasjeplass;.*;60,00;/);
});

test('payment history shows a charge and its refund', async () => {
  const { driver, checkout, current } = await heldCheckout();
  await world.pay(checkout);
  await driver.post(`/api/bookings/${(await current()).bookingId}/cancel`, {});
  await openScreen(driver, 'PaymentHistory');
  await screen.findByText(/The booking was cancelled/);
  expect(screen.getAllByText('66 kr')).toHaveLength(2);
});
