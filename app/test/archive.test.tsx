import './support/swipeable';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectGone, launch, press, withServer } from './support/app';

const server = withServer();
const drink = 'What do you drink in the morning?';
const dessert = 'Crème brûlée or something else?';

test('the archive shows outcomes, searches, unsaves with Undo, and filters offline', async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  const joined = await ben.publish({ title: drink });
  await Promise.all([ada.vote(joined, 0), ben.vote(joined, 1)]);
  const saved = await ben.publish({ title: dessert });
  await ada.ok('POST /saves', { topicId: saved.id });
  const savedIds = async () => (await ada.all('GET /saves')).map(({ id }) => id);

  await launch({ as: ada, path: 'archive' });
  expect(await screen.findByText('Your vote · Tied')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Topics joined, 1')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search the archive'), 'brulee');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();

  await press('tab', 'Saved');
  await press('button', 'Unsave');
  await expectGone(dessert);
  await waitFor(async () => expect(await savedIds()).toEqual([]));
  await press('button', 'Undo');
  expect(await screen.findByText(dessert)).toBeOnTheScreen();
  await waitFor(async () => expect(await savedIds()).toEqual([saved.id]));

  act(() => onlineManager.setOnline(false));
  await press('checkbox', 'Not voted yet');
  expect(await screen.findByText(/cover only the topics stored/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText(dessert)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect to vote' })).toBeOnTheScreen();
});

test('only our own server’s answer to the probe means online', async () => {
  await launch();
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  const [report] = NetInfo.addEventListener.mock.lastCall;
  expect(reachabilityUrl).toBe(`${server.link().url}/health`);

  act(() => report({ isInternetReachable: false }));
  // What Android says of any working network.
  act(() => report({ isInternetReachable: true }));
  await act(() => reachabilityTest({ headers: new Headers({ 'content-type': 'text/html' }) }));
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  const { headers } = await (await server.member()).call('GET /health');
  await act(() => reachabilityTest({ headers: new Headers(headers) }));
  await expectGone('Offline');
});
