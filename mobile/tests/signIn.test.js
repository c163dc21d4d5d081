import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { loadToken } from '../platform/tokenStore';
import { launch, press } from './support/app';

jest.mock('expo-web-browser');

/** What a person does on the server's page: the browser ends at the redirect back to the app. */
async function register(authorizeUrl) {
  const body = new URLSearchParams({
    email: `${crypto.randomUUID()}@example.no`,
    password: 'a long password',
  });
  const answer = await fetch(authorizeUrl.replace('/authorize', '/register'), {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  return { type: 'success', url: answer.headers.get('Location') };
}

test('a new user signs in with PKCE, gives a name and phone number, and is in', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' }).mockImplementation(register);
  launch();
  await press('Sign in or create an account');
  await press('Sign in or create an account');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Kari Nordmann');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '412 34 567');
  await press('Continue');
  expect(await screen.findByRole('tab', { name: 'Explore', selected: true })).toBeOnTheScreen();
  expect(await loadToken()).toEqual(expect.any(String));
  expect(openAuthSessionAsync.mock.calls[1][1]).toBe('naboplass://auth');
});
