import { act, render, screen } from '@testing-library/react-native';
import FlashMessages from '../components/ui/FlashMessages';
import { showDone } from '../utils/feedback';

const STEP_MS = 10;

function wait(ms) {
  for (let passed = 0; passed < ms; passed += STEP_MS) act(() => jest.advanceTimersByTime(STEP_MS));
}

const range = (from, to) =>
  Array.from({ length: (to - from) / STEP_MS }, (_, index) => from + index * STEP_MS);

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('a message stays, whenever the one before it leaves', () => {
  render(<FlashMessages />);
  const lostAt = range(2900, 3500).filter((gapMs) => {
    act(() => showDone('First'));
    wait(gapMs);
    act(() => showDone('Second'));
    wait(1000);
    return screen.queryByText('Second') === null;
  });
  expect(lostAt).toEqual([]);
});
