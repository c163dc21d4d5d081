import { OSLO_CENTRE } from '@naboplass/domain/geo';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openScreen, press, stayInDays, world } from './support/app';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('My spaces puts a waiting booking first, and shows its plate once accepted', async () => {
  const owner = await world.user();
  const space = await world.space(owner, { priceOrePerHour: 0, instantBook: false });
  await world.book(await world.driver('Dina'), space, stayInDays(2));
  await openScreen(owner, 'MySpaces');
  await screen.findByText(/^2[34] hours left$|^1 day left$/);
  expect(screen.queryByText(/12345/)).toBeNull();
  await press('Accept');
  expect(await screen.findByText(/EL\s12345/)).toBeOnTheScreen();
});

test('a copy goes through every step of the form, and is published', async () => {
  const owner = await world.owner();
  const location = { ...OSLO_CENTRE, lat: 63.43 };
  const space = await world.space(owner, { location, maxHeightCm: 200 });
  await openScreen(owner, 'SpaceForm', { copyOf: space.id });
  await screen.findByRole('radio', { name: /Sentrum/, checked: true });
  await press('Continue');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Plass 2');
  await press('Continue');
  await press('Nights', 'radio');
  await press(/^Mon/);
  await screen.findByText('Runs overnight, and ends the next day.');
  await press('Use these hours');
  await press('Continue');
  fireEvent.changeText(await screen.findByLabelText('Kroner per hour'), '19,90');
  await press('Continue');

  const huge = { uri: 'file:///a.jpg', fileName: 'a.jpg', width: 10_000, height: 6000 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [huge] });
  await press(/Add photos/);
  await screen.findByText('a.jpg: The photo has more than 50 megapixels');
  await press('Remove');
  await press('Continue');
  await press('Publish');
  await screen.findByText('Your space is published');
  const [copy] = (await owner.get('/api/my-spaces')).items;
  expect(copy).toMatchObject({ title: 'Plass 2', priceOrePerHour: 1990, maxHeightCm: 200 });
});

test('a day is blocked from the calendar', async () => {
  const owner = await world.user();
  const { id: spaceId } = await world.space(owner, { priceOrePerHour: 0 });
  await openScreen(owner, 'SpaceCalendar', { spaceId });
  await press('Next month');
  await press('Block this day');
  await screen.findByRole('button', { name: 'Unblock this day' });
  const { blockedDates } = await owner.get(`/api/spaces/${spaceId}`);
  expect(blockedDates).toEqual([expect.stringMatching(/-01$/)]);
});

test('My spaces shows an admin’s removal when the owner comes back to it', async () => {
  const [admin, owner] = [await world.user(), await world.owner()];
  const { id: marketplaceId } = await world.marketplace(admin);
  const path = `/api/marketplaces/${marketplaceId}`;
  await owner.post(`${path}/join`);
  const space = await world.space(owner, { marketplaceId, windows: [] });
  await openScreen(owner, 'MySpaces');
  await press('Earnings');
  await screen.findByText('No earnings this year');
  await admin.delete(`${path}/listings/${space.id}`);
  await press('Back');
  expect(await screen.findByText(/has removed this listing/)).toBeOnTheScreen();
});
