// An update must open on what the release before it left on the phone. Never edit a fixture to
// make this pass: migrate what is stored. A release that stores something new adds its own.
import './support/swipeable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { deviceStores, memberStores, readStores } from '~/store/all-stores';
import { signIn } from '~/store/change-account';
import { useCredentials } from '~/store/credentials';
import { useTopicDraft } from '~/store/topic-draft';
import firstRelease from './fixtures/storage-first-release.json';
import withMutes from './fixtures/storage-with-mutes.json';
import { expectShown, launch, press, session } from './support/app';
import { resetDevice } from './support/device';

const stores = new Map(
  [...deviceStores, ...memberStores].map((store) => [store.onDevice?.name, store]),
);
const deadServer = createServer((socket) => socket.destroy());

/** Puts a fixture on the phone, an hour after it was written, with its server unreachable. */
async function install({ writtenAt, serverUrl, keychain, storage }): Promise<void> {
  jest.useFakeTimers({ now: Date.parse(writtenAt) + 60 * 60 * 1000, advanceTimers: true });
  const url = `http://127.0.0.1:${deadServer.address().port}`;
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  onlineManager.setOnline(false);

  const textOf = (value) => JSON.stringify(value).replaceAll(serverUrl, url);
  for (const [key, value] of Object.entries(keychain)) await setItemAsync(key, textOf(value));
  for (const [key, value] of Object.entries(storage))
    await AsyncStorage.setItem(key, textOf(value));
  await readStores();
}

/** Matches what holds all of a stored value, and perhaps more. JSON made a missing cursor null. */
function holding(stored) {
  if (Array.isArray(stored)) return stored.map(holding);
  if (typeof stored !== 'object' || stored === null) return stored;
  const fields = Object.entries(stored).filter(([name]) => name !== 'pageParams');
  return expect.objectContaining(
    Object.fromEntries(fields.map(([name, value]) => [name, holding(value)])),
  );
}

beforeAll(() => once(deadServer.listen(0, '127.0.0.1'), 'listening'));

afterEach(resetDevice);

afterAll(() => void deadServer.close());

test('the app opens offline on what the first release stored, and loses none of it', async () => {
  await install(firstRelease);
  const { 'query-cache': cache, ...written } = firstRelease.storage;
  for (const [name, { state }] of Object.entries(written))
    expect({ [name]: stores.get(name)?.getState() }).toMatchObject({ [name]: state });
  const { token, user } = firstRelease.keychain.session.state;
  expect(useCredentials.getState()).toMatchObject({ token, user, ended: false });

  await launch();
  expect(await screen.findByText('What do you drink in the morning?')).toBeOnTheScreen();
  const restored = session()
    .queryClient.getQueriesData({})
    .map(([, data]) => data);
  for (const { data } of cache.entries) expect(restored).toContainEqual(holding(data));
  fireEvent.press(screen.getByText('Archive'));
  expect(await screen.findByText('Your vote · Finished first')).toBeOnTheScreen();
  expect(screen.getByLabelText('Topics joined, 1')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  fireEvent.press(await screen.findByText('How do you get to school?'));
  expect(await screen.findByRole('radio', { name: 'Bike' })).toBeChecked();
});

test('mutes that an earlier release stored are read offline', async () => {
  await install(withMutes);
  await launch({ path: 'mutes' });
  expect(await screen.findByRole('button', { name: 'Remove pizza' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Sports/);
});

test('a member whose token the first release found refused keeps their drafts, unseen by a guest', async () => {
  const { ownerId } = firstRelease.keychain.session.state;
  const refused = { state: { token: null, user: null, ownerId }, version: 0 };
  await install({ ...firstRelease, keychain: { session: refused } });
  await launch();
  await expectShown('You were signed out. Sign in to carry on');
  await press('button', 'Close');
  await waitFor(() => expect(useTopicDraft.getState().title).toBe(''));

  act(() => signIn(firstRelease.keychain.session.state));
  expect(useTopicDraft.getState().title).toBe('Which snack goes with a film?');
});
