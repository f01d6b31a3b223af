import { act, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [300, true],
  [400, false],
])('%d ms after mounting, whether the guard covers its parent is %s', (elapsedMs, expected) => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.toJSON() !== null).toBe(expected);
});
