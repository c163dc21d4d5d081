import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { loadToken } from '../platform/tokenStore';
import { launch, openScreen, press, world } from './support/app';

const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

afterEach(() => getLocales.mockReturnValue([{ languageTag: 'en-GB' }]));

test.each([
  ['nb-NO', 'Logg inn eller opprett konto'],
  ['nn-NO', 'Logg inn eller opprett konto'],
  ['no', 'Logg inn eller opprett konto'],
  ['en-NO', 'Sign in or create an account'],
  ['sv-SE', 'Sign in or create an account'],
])('Welcome on a %s device says "%s"', async (languageTag, name) => {
  getLocales.mockReturnValue([{ languageTag }]);
  launch();
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a vehicle is added from a preset, and a bad plate keeps the form', async () => {
  const user = await world.user();
  await openScreen(user, 'Vehicles');
  await screen.findByText('No vehicles yet');
  await press('Add a vehicle');
  await press('Van', 'radio');
  fireEvent.changeText(screen.getByLabelText('Number plate'), '?');
  await press('Save');
  await screen.findByText('Use 2 to 12 letters and digits');
  fireEvent.changeText(screen.getByLabelText('Number plate'), 'ab 12345');
  await press('Save');
  expect(await screen.findByText('530 cm long, 200 cm high')).toBeOnTheScreen();
});

test('when a session ends, the app returns to Welcome and keeps nothing of the user', async () => {
  const user = await world.driver('Førstemann');
  await openScreen(user, 'Vehicles');
  await waitFor(async () => expect(await storedText()).toContain('EL12345'));

  const body = new URLSearchParams({ client_id: 'naboplass', token: user.token });
  await fetch(`${world.url}/oauth/revoke`, { method: 'POST', body });
  await screen.findByRole('button', { name: 'Sign in or create an account' });
  await waitFor(async () => expect(await storedText()).not.toMatch(/EL12345|Førstemann/));
  expect(await loadToken()).toBeNull();
});
