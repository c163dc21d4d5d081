import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Provider } from 'react-redux';
import ErrorBoundary from '../components/navigation/ErrorBoundary';
import Text from '../components/ui/Text';
import '../locales';
import { reportError, startCrashReports } from '../platform/crashReports';
import { createStore } from '../store';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const PERSONAL = 'No plate EL12345 for Kari';

beforeEach(() => {
  recordError.mockReset();
  Constants.expoConfig.extra.hasCrashlytics = true;
});

test('a report says where the error happened, and not what it said', () => {
  reportError(new TypeError(PERSONAL));
  const [[, sent]] = recordError.mock.calls;
  expect(sent.stack).toContain('crashReports.test.js');
  expect(`${sent.name} ${sent.message} ${sent.stack}`).not.toMatch(/EL12345|Kari/);
});

test('a fatal error reaches the handler without its message too', () => {
  const handler = jest.fn();
  let installed;
  jest.replaceProperty(globalThis, 'ErrorUtils', {
    getGlobalHandler: () => handler,
    setGlobalHandler: (ours) => (installed = ours),
  });
  startCrashReports();
  installed(new RangeError(PERSONAL), true);
  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ message: 'RangeError' }), true);
});

test('reports are dropped when Crashlytics fails or is not configured', () => {
  recordError.mockImplementation(() => {
    throw new Error('unreachable');
  });
  reportError(new Error('first'));
  Constants.expoConfig.extra.hasCrashlytics = false;
  reportError(new Error('second'));
  expect(recordError).toHaveBeenCalledTimes(1);
});

test('a screen that crashes is reported, and offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error(PERSONAL);
    return <Text>Mended</Text>;
  }
  render(
    <Provider store={createStore()}>
      <ErrorBoundary>
        <Fragile />
      </ErrorBoundary>
    </Provider>,
  );
  expect(recordError).toHaveBeenCalledTimes(1);
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
