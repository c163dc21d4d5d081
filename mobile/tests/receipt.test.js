import { screen } from '@testing-library/react-native';
import { openScreen, press, stayInDays, world } from './support/app';

test('markup and placeholders in names are shown as typed on a receipt', async () => {
  const [name, title] = ['<b>Ola</b> $t(common.total)', '<img src=x> {{product}} &amp;'];
  const [owner, driver] = [await world.owner(name), await world.driver()];
  const space = await world.space(owner, { title });
  const booking = await world.book(driver, space, stayInDays(3));
  await openScreen(driver, 'Receipt', { bookingId: booking.id });
  expect(await screen.findByText(name)).toBeOnTheScreen();
  expect(screen.getByText(`${title}, ${space.address}`)).toBeOnTheScreen();
});

test('after the owner deletes their account, a booking says what was bought and is not offered again', async () => {
  const [owner, driver] = [await world.owner(), await world.driver()];
  const booking = await world.book(driver, await world.space(owner), stayInDays(3));
  await owner.post(`/api/bookings/${booking.id}/cancel`, { expectedRefundOre: booking.totalOre });
  await owner.delete('/api/me');
  await openScreen(driver, 'BookingDetail', { bookingId: booking.id });
  expect(await screen.findByText('Parking space')).toBeOnTheScreen();
  expect(screen.queryByText('Book again')).toBeNull();
  await press('Receipt');
  expect(await screen.findByText(/^Parking space, address erased/)).toBeOnTheScreen();
});
