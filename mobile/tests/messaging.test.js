import { OSLO_CENTRE } from '@naboplass/domain/geo';
import { osloDate } from '@naboplass/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { write } from '../../testing/chat';
import { requestParking, sendOffer } from '../../testing/offers';
import { signIn } from '../platform/signIn';
import { navigationRef } from '../utils/navigationRef';
import { socket } from '../utils/socket';
import { launch, openScreen, press, stayInDays, world } from './support/app';
import { device } from './support/notifications';

jest.mock('../platform/signIn', () => ({ signIn: jest.fn(), finishSignIn: async () => null }));

beforeEach(device.reset);
afterEach(() => jest.restoreAllMocks());

/** A request that an owner is about to answer, in a town of its own on the shared server. */
async function scene() {
  const location = { lat: OSLO_CENTRE.lat + 5 + Math.random() * 5, lon: 15 + Math.random() * 10 };
  const [owner, driver] = await Promise.all([world.owner(), world.driver()]);
  const space = await world.space(owner, { location });
  const request = await requestParking(driver, { centre: location, ...stayInDays(3) });
  return { owner, driver, space, request, offer: () => sendOffer(owner, request, space) };
}

async function openLive(...args) {
  const app = await openScreen(...args);
  await waitFor(() => expect(socket.connected).toBe(true));
  return app;
}

async function tapNextNotification(title) {
  await waitFor(() => expect(device.tray.map((n) => n.request.content.title)).toEqual([title]));
  act(() => device.tap(device.tray.pop()));
}

const untilSaved = (text) =>
  waitFor(async () => expect(await AsyncStorage.getItem('persist:app')).toContain(text));

const stack = () => navigationRef.getRootState().routes.map((route) => route.name);
const currentRoute = () => navigationRef.getCurrentRoute();

test('a notification opened from a cold start waits for sign-in, and opens Offer detail once', async () => {
  const { driver, offer } = await scene();
  const data = { userId: driver.id, kind: 'offer', targetId: (await offer()).id };
  const notification = device.notificationOf({ data });
  device.tap(notification);

  const app = launch();
  signIn.mockResolvedValue(driver.token);
  await press('Sign in or create an account');
  expect(await screen.findByText('Platform fee')).toBeOnTheScreen();
  expect(stack()).toEqual(['Tabs', 'OfferDetail']);
  await untilSaved(notification.request.identifier);
  app.unmount();

  // As when Android restores the app from Recents.
  device.tap(notification);
  launch();
  await screen.findByRole('tab', { name: 'Bookings, 1 new' });
  expect(currentRoute().name).toBe('Explore');
});

test('a signed-in cold start opens the offer, but never one meant for another user', async () => {
  const { owner, driver, offer } = await scene();
  const data = { userId: driver.id, kind: 'offer', targetId: (await offer()).id };
  const app = await openLive(driver, 'Bookings');
  app.unmount();
  device.tap(device.notificationOf({ data }));
  launch();
  expect(await screen.findByText('Platform fee')).toBeOnTheScreen();
  await press('Back');

  act(() => device.tap(device.notificationOf({ data: { ...data, userId: owner.id } })));
  expect(stack()).toEqual(['Tabs']);
});

test('offers, messages and booking changes become notifications that open their screens', async () => {
  const { owner, driver, space, offer } = await scene();
  const booking = await world.book(driver, space, stayInDays(5));
  const app = await openLive(driver, 'Messages');

  const { id: offerId, conversationId } = await offer();
  await tapNextNotification('You have a new offer');
  expect(currentRoute()).toMatchObject({ name: 'OfferDetail', params: { offerId } });

  await write(world.url, owner, conversationId, 'Bay 4');
  await tapNextNotification('New message');
  expect(currentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId } });
  await write(world.url, owner, conversationId, 'By the lift');
  await screen.findByText('By the lift');

  await owner.post(`/api/bookings/${booking.id}/cancel`);
  await tapNextNotification('Booking cancelled');
  expect(currentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: booking.id },
  });

  await write(world.url, owner, conversationId, 'Sorry');
  await waitFor(() => expect(device.tray).toHaveLength(1));
  app.unmount();
  expect(device.tray).toEqual([]);
});

test('with notifications denied, an offer shows on the Bookings tab with a badge', async () => {
  device.answer = 'denied';
  const { driver, offer } = await scene();
  await openLive(driver, 'Bookings');
  await offer();
  await screen.findByRole('tab', { name: 'Bookings, 1 new' });
  await press(/Garasjeplass/);
  await press('Decline');
  await press('Decline the offer');
  await screen.findByText('Declined');
  expect([device.status, device.tray]).toEqual(['denied', []]);
});

test('a message sent again after its answer was lost is stored once', async () => {
  const { driver, offer } = await scene();
  const { conversationId } = await offer();
  await openLive(driver, 'Conversation', { conversationId });
  fireEvent.changeText(await screen.findByLabelText('Write a message'), 'Is there a charger?');

  const timeout = socket.timeout.bind(socket);
  jest.spyOn(socket, 'timeout').mockImplementationOnce((ms) => ({
    emitWithAck: (...args) =>
      timeout(ms)
        .emitWithAck(...args)
        .then(() => Promise.reject(new Error('lost'))),
  }));
  await press('Send');
  await screen.findByText(/^Not sent/);
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(''));
  expect((await driver.get(`/api/conversations/${conversationId}/messages`)).items).toHaveLength(1);
});

test('a message that was never opened can be read after a restart while offline', async () => {
  const { owner, driver, offer } = await scene();
  const { conversationId } = await offer();
  const app = await openLive(driver, 'Profile');
  await write(world.url, owner, conversationId, 'The gate code is 4711');
  await write(world.url, owner, conversationId, 'Welcome');
  for (const text of ['4711', 'Welcome', 'conversation(']) await untilSaved(text);
  app.unmount();

  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await openScreen(driver, 'Messages');
  await press(/Ola Owner/);
  expect(await screen.findByText('The gate code is 4711')).toBeOnTheScreen();
  await screen.findByText('Offline');
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Thanks');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a driver sends a request from a prefilled form, and withdraws it', async () => {
  const driver = await world.driver();
  await openLive(driver, 'RequestParking', {
    lat: '63.43',
    lon: '10.39',
    label: 'Torvet',
    ...stayInDays(2),
  });
  await press('Send request');
  await press('Withdraw request');
  await press('Yes, withdraw it');
  await screen.findByText('Withdrawn');
  act(() => navigationRef.navigate('MyRequests'));
  expect(await screen.findByRole('button', { name: /Withdrawn/ })).toBeOnTheScreen();
});

test('an owner answers an open request, and withdraws the offer', async () => {
  const { owner, driver } = await scene();
  await openLive(owner, 'OpenRequests');
  await press(/Within 1/);
  await press('Send offer');
  await press('Withdraw');
  await press('Withdraw the offer');
  await screen.findByText('Withdrawn');
  expect((await driver.get('/api/offers')).items).toMatchObject([{ status: 'withdrawn' }]);
});

test('a request is counted on My spaces, and closed hours are opened for just its stay', async () => {
  const { owner, space, request } = await scene();
  const path = `/api/spaces/${space.id}`;
  await owner.patch(path, { windows: [], blockedDates: [osloDate(request.start)] });
  await openLive(owner, 'MySpaces');
  const requests = await screen.findByRole('button', { name: 'Requests' });
  await within(requests).findByText('1');
  fireEvent.press(requests);
  await press(/Within 1/);
  await press('See the blocked day');
  await press('Unblock this day');
  await screen.findByRole('button', { name: 'Block this day', disabled: false });
  await press('Back');
  await press('Open these hours');
  await press('Send offer');
  await screen.findByText('Awaiting answer');
  expect((await owner.get(path)).openPeriods).toEqual([{ start: request.start, end: request.end }]);
});

test('several offers and changes are a row each on Bookings, until they are opened', async () => {
  const { owner, driver, space, request, offer } = await scene();
  const { marketplaceId, location } = space;
  await offer();
  await sendOffer(owner, request, await world.space(owner, { marketplaceId, location }));
  for (const days of [5, 6]) {
    const { id } = await world.book(driver, space, stayInDays(days));
    await owner.post(`/api/bookings/${id}/cancel`);
  }
  await openLive(driver, 'Bookings');
  await press('2 offers for you');
  expect(await screen.findAllByText(/^Offer: 66\skr$/)).toHaveLength(2);
  await press('News about 2 bookings');
  expect(await screen.findAllByText('Booking cancelled')).toHaveLength(2);
  await press('Mark all as seen');
  await screen.findByRole('tab', { name: 'Bookings, 2 new' });
});

test('an admin is notified of an applicant, and the notification opens the list', async () => {
  const [admin, applicant] = [await world.user(), await world.user('Rolf Ruud')];
  const { id } = await world.marketplace(admin, { visibility: 'private' });
  await openLive(admin, 'Messages');
  await applicant.post(`/api/marketplaces/${id}/join`);
  await screen.findByRole('tab', { name: 'Profile, 1 new' });
  await tapNextNotification('Someone asks to join your marketplace');
  expect(await screen.findByText('Rolf Ruud')).toBeOnTheScreen();
});
