import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openScreen, press, stayInDays, world } from './support/app';

async function scene(fields) {
  const [owner, driver] = [await world.owner(), await world.driver()];
  return { owner, driver, space: await world.space(owner, fields) };
}

afterEach(() => jest.restoreAllMocks());

test('a driver goes from the summary through checkout to the booking and its receipt', async () => {
  const { driver, space } = await scene();
  await openScreen(driver, 'BookingSummary', { spaceId: space.id, ...stayInDays(3) });
  await press(/^Until/);
  await press('Use these times');
  await press(/^I accept/, 'checkbox');
  await press(/^Confirm and pay 66/);
  await press('Pay with test card');
  await screen.findByText(/^The space is yours from/);
  await press('Receipt');
  expect(await screen.findByText(/^Receipt no\. \d+$/)).toBeOnTheScreen();
});

test('an owner accepts a booking from the Bookings tab', async () => {
  const { owner, driver, space } = await scene({ instantBook: false });
  await world.book(driver, space, stayInDays(3));
  await openScreen(owner, 'Bookings');
  await press(/Dina Driver rents from you/);
  await press('Accept');
  expect(await screen.findByText(/^Dina Driver arrives/)).toBeOnTheScreen();
});

test('after a restart while offline, a booking and its access note are still there', async () => {
  const { driver, space } = await scene({ accessNote: 'Gate 4711' });
  const booking = await world.book(driver, space, stayInDays(0));
  const app = await openScreen(driver, 'Profile');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:app')).toContain('Gate 4711'),
  );
  app.unmount();

  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await openScreen(driver, 'BookingDetail', { bookingId: booking.id });
  expect(await screen.findByText('Gate 4711')).toBeOnTheScreen();
  await screen.findByText('Offline');
  expect(screen.getByRole('button', { name: 'Book again' })).toBeDisabled();
});
