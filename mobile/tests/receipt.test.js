import { screen } from '@testing-library/react-native';
import { openScreen, stayInDays, world } from './support/app';

test('markup and placeholders in names are shown as typed on a receipt', async () => {
  const [name, title] = ['<b>Ola</b> $t(common.total)', '<img src=x> {{product}} &amp;'];
  const [owner, driver] = [await world.owner(name), await world.driver()];
  const space = await world.space(owner, { title });
  const booking = await world.book(driver, space, stayInDays(3));
  await openScreen(driver, 'Receipt', { bookingId: booking.id });
  expect(await screen.findByText(name)).toBeOnTheScreen();
  expect(screen.getByText(`${title}, ${space.address}`)).toBeOnTheScreen();
});
