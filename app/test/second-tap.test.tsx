import { fireEvent, render, screen } from '@testing-library/react-native';
import { SecondTapGuard } from '~/lib/second-tap';

let start = 0;

/** Whether the guard claims a touch that begins here, some ms into the test, and ends at `endY`. */
function claims(ms: number, pageY: number, endY = pageY): boolean {
  const guard = screen.getByTestId('second-tap-guard');
  const at = (y, timestamp) => ({ nativeEvent: { pageX: 100, pageY: y, timestamp } });
  const claimed = guard.props.onStartShouldSetResponderCapture(at(pageY, start + ms));
  fireEvent(guard, 'touchEnd', at(endY, start + ms + 40));
  return claimed;
}

beforeEach(() => {
  start += 60_000;
  render(<SecondTapGuard>{null}</SecondTapGuard>);
});

test('taps that follow each other on one spot count once, until there is a pause', () => {
  const claimed = [0, 200, 400, 600, 1000].map((ms) => claims(ms, 300));
  expect(claimed).toEqual([false, true, true, true, false]);
});

test('a quick tap on the next row, or after a scroll, is let through', () => {
  expect([claims(0, 300), claims(100, 352)]).toEqual([false, false]);
  expect([claims(1000, 500, 300), claims(1100, 300)]).toEqual([false, false]);
});
