import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Provider } from 'react-redux';
import Gallery from '../components/explore/detail/Gallery';
import { createStore } from '../store';
import { openScreen, press, stayInDays, world } from './support/app';
import { device } from './support/location';
import { nativeMap } from './support/maps';

jest.mock('expo-location', () => require('./support/location'));

const { hasGoogleMaps } = Constants.expoConfig.extra;
let places = 0;

/** A driver beside a space, far from those of every other test on the shared server. */
async function driverBesideSpace(fields, vehicle) {
  places += 1;
  const location = { lat: 64 + places / 2, lon: Platform.OS === 'ios' ? 12 : 14 };
  device.position = location;
  const space = await world.space(await world.owner(), { title: 'Naustet', location, ...fields });
  const driver = await world.driver('Dina', vehicle);
  return { space, driver };
}

beforeEach(() => Object.assign(hasGoogleMaps, { ios: true, android: true }));
afterEach(() => {
  device.position = null;
  jest.restoreAllMocks();
  Object.values(nativeMap).forEach((method) => method.mockReset());
});

test('the map goes to the driver, and a pin and its card lead to the booking summary', async () => {
  const { space, driver } = await driverBesideSpace();
  await openScreen(driver, 'Explore');
  await screen.findByText('Naustet');
  const lastRegion = () => nativeMap.animateToRegion.mock.lastCall[0];
  await waitFor(() => expect(lastRegion().latitude).toBeCloseTo(space.location.lat, 4));
  expect(screen.getByText('Near you')).toBeOnTheScreen();

  const map = screen.getByLabelText('Map of spaces');
  expect(map).toHaveProp('provider', 'google');
  fireEvent(map, 'regionChangeComplete', lastRegion(), { isGesture: true });
  await screen.findByRole('button', { name: 'Search this area' });
  await press(/^Naustet, 20\skr\/h/);
  fireEvent.press(screen.getByText('Naustet'));
  await screen.findByText('Your vehicle fits');
  await screen.findAllByText('All day');
  await press('Book');
  expect(await screen.findByText('Review and confirm')).toBeOnTheScreen();
});

test('denied location is said, and the address search opens', async () => {
  const { driver } = await driverBesideSpace();
  device.position = null;
  await openScreen(driver, 'Explore');
  await screen.findByText('Allow location to see spaces near you');
  await press('Where will you park?');
  fireEvent.changeText(await screen.findByLabelText('Address or place'), 'qqqzzz');
  expect(await screen.findByText(/^No such address/)).toBeOnTheScreen();
});

test('without a Maps key, Android shows the list alone and iOS the system’s map', async () => {
  Object.assign(hasGoogleMaps, { ios: false, android: false });
  await openScreen((await driverBesideSpace()).driver, 'Explore');
  await screen.findByText('Naustet');
  const providers = screen.queryAllByLabelText('Map of spaces').map((map) => map.props.provider);
  expect(providers).toEqual(Platform.OS === 'ios' ? [undefined] : []);
});

test('a map that throws leaves the list and Space detail working', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  nativeMap.draw.mockImplementation(() => {
    throw new Error('No map');
  });
  await openScreen((await driverBesideSpace()).driver, 'Explore');
  fireEvent.press(await screen.findByText('Naustet'));
  await press('Book');
  expect(await screen.findByText('Review and confirm')).toBeOnTheScreen();
  expect(nativeMap.draw).toHaveBeenCalled();
});

test('Book is disabled with the reason when the vehicle is too high', async () => {
  const { space, driver } = await driverBesideSpace({ maxHeightCm: 200 }, { heightCm: 210 });
  await openScreen(driver, 'SpaceDetail', { spaceId: space.id, ...stayInDays(2) });
  await screen.findByText('Your vehicle is 210 cm high. The space takes at most 200 cm.');
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('the gallery counts its photos as they turn', async () => {
  render(
    <Provider store={createStore()}>
      <Gallery photos={['/one', '/two', '/three']} />
    </Provider>,
  );
  fireEvent(screen.UNSAFE_getByType(Carousel), 'snapToItem', 1);
  expect(screen.getByText('2 / 3', { includeHiddenElements: true })).toBeOnTheScreen();
});
