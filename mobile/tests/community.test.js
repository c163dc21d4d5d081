import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { loadToken } from '../platform/tokenStore';
import { openScreen, press, world } from './support/app';

// The server is shared with other test files, so each marketplace has a name of its own.
async function privateMarketplace(name) {
  const admin = await world.user('Astrid Aas');
  const { id } = await world.marketplace(admin, { name, visibility: 'private' });
  return { admin, id, path: `/api/marketplaces/${id}` };
}

test('a private marketplace is found by name, and asked to join with a note', async () => {
  const name = `Fjellhøy ${Platform.OS}`;
  const { admin, path } = await privateMarketplace(name);
  await openScreen(await world.user(), 'Marketplaces');
  fireEvent.changeText(await screen.findByLabelText('Search by name'), name.toLowerCase());
  await screen.findByText(name);
  await press('Request to join');
  fireEvent.changeText(screen.getByLabelText('Note to the admins (optional)'), 'H0203');
  await press('Send request');
  await screen.findByText('Awaiting approval');
  expect((await admin.get(`${path}/members`, { status: 'pending' })).items[0].note).toBe('H0203');
});

test('an admin is led by badges to an applicant, approves them and invites more', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { admin, id, path } = await privateMarketplace('Bekkefaret');
  const neighbour = await world.user('Rolf Ruud');
  await neighbour.post(`${path}/join`);
  await openScreen(admin, 'Messages');
  await press('Profile, 1 new', 'tab');
  const entry = await screen.findByRole('button', { name: 'Marketplace administration' });
  await within(entry).findByText('1');
  fireEvent.press(entry);
  await press(/^Waiting to join/);
  await press('Approve');
  await screen.findByText('Nothing here now');
  await press('Share invite link');
  expect(share.mock.calls[0][0].message).toContain(`${world.url}/marketplaces/${id}`);
  expect((await neighbour.get(path)).membership.status).toBe('approved');
});

test('a member sees the spaces of a private marketplace', async () => {
  const { admin, id } = await privateMarketplace('Lindetunet');
  await world.space(admin, {
    marketplaceId: id,
    title: 'Under linden',
    priceOrePerHour: 0,
    windows: [],
  });
  await openScreen(admin, 'MarketplaceDetail', { marketplaceId: id });
  expect(await screen.findByText('Under linden')).toBeOnTheScreen();
});

test('Profile leads to blocked users and About, and deletes the account', async () => {
  const user = await world.user();
  await user.put(`/api/blocks/${(await world.user('Per Plagsom')).id}`);
  await openScreen(user, 'Profile');
  await press('Blocked users');
  await press('Unblock Per Plagsom');
  await screen.findByText('You have not blocked anyone');
  await press('Back');
  await press('About Naboplass');
  await screen.findByText(/Kartverket/);
  await press('Back');

  await press('Delete account');
  await press('I understand that this cannot be undone', 'checkbox');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete account' }).at(-1));
  await screen.findByRole('button', { name: 'Sign in or create an account' });
  await waitFor(async () => expect(await loadToken()).toBeNull());
  expect((await user.send('GET', '/api/me')).status).toBe(401);
});

test('an admin renames a marketplace in its settings', async () => {
  const { admin, id, path } = await privateMarketplace('Gamlenavn');
  await openScreen(admin, 'MarketplaceForm', { marketplaceId: id });
  fireEvent.changeText(await screen.findByDisplayValue('Gamlenavn'), 'Nyttnavn');
  await press('Save');
  await screen.findByText('My marketplaces');
  expect((await admin.get(path)).name).toBe('Nyttnavn');
});

test('an admin resolves a report, removes its listing and names another admin', async () => {
  const { admin, id, path } = await privateMarketplace('Rognetunet');
  const [owner, reporter] = [await world.owner('Ola'), await world.user('Rolf')];
  for (const user of [owner, reporter]) {
    await user.post(`${path}/join`);
    await admin.patch(`${path}/members/${user.id}`, { status: 'approved' });
  }
  const space = await world.space(owner, { marketplaceId: id, windows: [] });
  await reporter.post('/api/reports', { targetType: 'space', targetId: space.id, reason: 'spam' });
  async function answer(name) {
    fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
    fireEvent.press(within(await screen.findByLabelText(/\?$/)).getByRole('button', { name }));
  }

  await openScreen(admin, 'AdminOverview');
  for (const [section, action] of [
    ['Open reports', 'Resolve'],
    ['Listings', 'Remove listing'],
  ]) {
    await press(section);
    await answer(action);
    await screen.findByText('Nothing here now');
    await press('Back');
  }
  await press('Members');
  await answer('Make admin');
  await waitFor(async () => expect((await owner.get(path)).membership.role).toBe('admin'));
});
