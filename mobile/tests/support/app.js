import { DAY, HOUR, toIso } from '@naboplass/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createWorld } from '../../../testing/world';
import App from '../../App';
import { loadToken, saveToken } from '../../platform/tokenStore';
import { navigationRef } from '../../utils/navigationRef';

/** One server serves all test files at once, so its clock runs and must not be set. */
export const world = createWorld(process.env.EXPO_PUBLIC_API_URL);

export function stayInDays(days, hours = 3) {
  const start = Math.ceil(Date.now() / HOUR) * HOUR + days * DAY;
  return { start: toIso(start), end: toIso(start + hours * HOUR) };
}

export const launch = () => render(<App />);

/** Launches the whole app as a signed-in user and opens one of its screens. */
export async function openScreen(user, name, params) {
  // The last test's app can have had a write under way; a restart as the same user keeps its data.
  if ((await loadToken()) !== user.token) await AsyncStorage.clear();
  await saveToken(user.token);
  const app = launch();
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const isTab = navigationRef.getRootState().routeNames.includes(name) === false;
  act(() =>
    isTab
      ? navigationRef.navigate('Tabs', { screen: name, params })
      : navigationRef.navigate(name, params),
  );
  return app;
}

/** Waits for an enabled control with this name, and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
