import { noteServerTime, serverNow } from '~/lib/clock';

const now = Date.UTC(2027, 0, 6);
const twoMinutes = 120_000;

beforeEach(() => jest.useFakeTimers({ now }));
afterEach(() => jest.useRealTimers());

test.each([twoMinutes, -twoMinutes])(
  'a device that is out by %i ms follows the server',
  (error) => {
    noteServerTime(now + error, now);
    expect(serverNow()).toBe(now + error);
  },
);

test('a reply that was 14 s on its way does not move the clock', () => {
  noteServerTime(now + twoMinutes, now);
  noteServerTime(now + twoMinutes - 14_000, now - 14_050);
  expect(serverNow()).toBe(now + twoMinutes);
});
