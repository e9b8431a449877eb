// What an ended sign-in keeps, and what a member who has left does not leave behind.
import './support/swipeable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serverNow } from '~/lib/clock';
import { deviceStores, memberStores } from '~/store/all-stores';
import { signOut } from '~/store/change-account';
import { editCommentDraft } from '~/store/comment-drafts';
import { useCredentials } from '~/store/credentials';
import { advanceClock, caller } from '../../server/test/support/api-client';
import {
  expectGone,
  expectShown,
  launch,
  openTab,
  press,
  restart,
  signInOnScreen,
  storedOnDevice,
  type,
  withServer,
} from './support/app';
import { confirmed } from './support/write-rows';

const server = withServer();
const signedOut = 'You were signed out. Sign in to carry on';
const drink = 'What do you drink in the morning?';

const valueOf = async (label: string) => (await screen.findByLabelText(label)).props.value;
const statusFor = async (member) => (await member.call('GET /me')).status;

/** Ends the sign-in on the server, which the app hears of over its socket. */
async function endSignIn(member): Promise<void> {
  await member.ok('POST /auth/signout');
  await expectShown(signedOut);
}

describe('an ended sign-in', () => {
  test('keeps Archive’s search for the same member, and nothing for another', async () => {
    const [ada, ben] = [await server.member(), await server.member()];
    await ada.vote(await ada.publish(), 0);
    await launch({ as: ada, path: 'archive' });
    await type('Search the archive', 'morning');
    await endSignIn(ada);
    await signInOnScreen(ada);
    expect(await valueOf('Search the archive')).toBe('morning');
    await expectShown(drink);

    await endSignIn(ada);
    await signInOnScreen(ben);
    await expectShown('No joined topics yet');
    expect(await valueOf('Search the archive')).toBe('');
  });

  test('keeps the Pulse question and its choice', async () => {
    const [moderator, ada] = [await server.member('moderator'), await server.member()];
    await moderator.publishPulse({ title: 'Did you sleep well last night?' });
    await moderator.publishPulse();
    await launch({ as: ada, path: 'pulse' });
    await press('button', 'Skip');
    await screen.findByRole('heading', { name: drink });
    await press('radio', 'Juice');
    await endSignIn(ada);
    await signInOnScreen(ada);
    expect(await screen.findByRole('heading', { name: drink })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Juice' })).toBeChecked();
  });

  test('still asks to sign in after a restart', async () => {
    const ada = await server.member();
    await launch({ as: ada });
    await endSignIn(ada);
    await restart();
    await expectShown(signedOut);
  });

  test('hides the member’s unsent comment from a guest, and gives it back to them', async () => {
    const ada = await server.member();
    const topic = await ada.publish();
    await launch({ as: ada, path: `topic/${topic.id}/comments` });
    await type('Your comment', 'Only on Sundays');
    await endSignIn(ada);
    await press('button', 'Close');
    await waitFor(async () => expect(await valueOf('Your comment')).toBe(''));
    expect(useCredentials.getState().user).toBeNull();

    await restart('sign-in');
    await signInOnScreen(ada);
    await restart(`topic/${topic.id}/comments`);
    expect(await valueOf('Your comment')).toBe('Only on Sundays');
  });

  test('erases a deleted member’s unsent comment once another signs in', async () => {
    const [ada, ben] = [await server.member(), await server.member()];
    const topic = await ben.publish();
    await launch({ as: ada });
    act(() => editCommentDraft(topic.id, { body: 'Only on Sundays' }));
    await ada.ok('DELETE /me');
    await expectShown(signedOut);
    await press('button', 'Close');
    await expectGone(signedOut);
    await restart('sign-in');
    await signInOnScreen(ben);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('Only on Sundays');
  });
});

describe('a guest', () => {
  test('has the ballot cast that read "Sign in and vote"', async () => {
    const ada = await server.member();
    await launch({ path: `topic/${(await ada.publish()).id}` });
    await press('radio', 'Coffee');
    await press('button', 'Sign in and vote');
    await signInOnScreen(ada);
    expect(await screen.findByLabelText(/^Coffee, 1 vote.*your choice/)).toBeOnTheScreen();
  });

  test('who closes Sign-in has nothing done for them when they sign in later', async () => {
    const ada = await server.member();
    await launch({ path: `topic/${(await ada.publish()).id}` });
    await press('radio', 'Coffee');
    await press('button', 'Sign in and vote');
    await press('button', 'Close');
    await press('button', 'Save');
    await signInOnScreen(ada);
    await waitFor(async () => expect(await ada.all('GET /saves')).toHaveLength(1));
    expect(server.link().callsTo('POST /topics/:id/votes')).toEqual([]);
  });
});

describe('leaving', () => {
  test('a sign-out made offline reaches the server, even after a restart', async () => {
    const ada = await server.member();
    await launch({ as: ada, path: 'profile' });
    const mend = server.link().interceptAll('POST /auth/signout', async () => undefined);
    act(() => onlineManager.setOnline(false));
    await press('button', 'Sign out');
    await expectShown('Have your say');
    await restart();
    // Through the link, so that any call made before it has been lost by now.
    expect(await statusFor(caller(server.link().url, ada))).toBe(200);

    mend();
    act(() => onlineManager.setOnline(true));
    await waitFor(async () => expect(await statusFor(ada)).toBe(401));
    expect(screen.queryByText(signedOut)).toBeNull();
  });

  test('Undo goes with the account that it would act for', async () => {
    const ada = await server.member();
    await ada.save(await ada.publish());
    await launch({ as: ada });
    await press('button', 'Unsave');
    await screen.findByRole('button', { name: 'Undo' });
    await openTab('Profile');
    await press('button', 'Sign out');
    await expectShown('Have your say');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a reply that comes after sign-out shows the guest nothing of the member', async () => {
    const ada = await server.member();
    const topic = await ada.publish();
    await ada.vote(topic, 0);
    const late = server.link().holdNextReply('GET /topics');
    await launch({ as: ada });
    await late.answered;
    await openTab('Profile');
    await press('button', 'Sign out');
    late.release();
    await expectShown('Have your say');
    await openTab('Home');
    await storedOnDevice(drink);
    expect(await AsyncStorage.getItem('query-cache')).not.toContain('"myOptionIds":[');
  });

  test('a comment that is answered after its writer has left leaves the next draft alone', async () => {
    const ada = await server.member();
    const topic = await ada.publish();
    await launch({ as: ada, path: `topic/${topic.id}/comments` });
    const late = server.link().holdNextReply('POST /topics/:id/comments');
    await type('Your comment', 'Tea');
    await press('button', 'Comment');
    await late.answered;
    act(signOut);
    await type('Your comment', 'Tea');
    late.release();
    await press('button', 'Comment');
    await signInOnScreen(await server.member());
    expect(await valueOf('Your comment')).toBe('Tea');
  });

  test.each([
    ['its socket', () => undefined],
    ['asking', (link) => link.cutSocket()],
  ])('a lost reply to Delete account is found by %s to have worked', async (_, prepare) => {
    const ada = await server.member();
    await launch({ as: ada, path: 'profile' });
    prepare(server.link());
    server.link().loseNextReply('DELETE /me');
    (await confirmed(/Delete account/, 'Delete my account')())();
    await expectShown('Your account will be removed within 30 days');
    await expectShown('Have your say');
    expect(screen.queryByText(signedOut)).toBeNull();
  });

  test('a sign-in that ends just before Delete account arrives is not taken for a deletion', async () => {
    const ada = await server.member();
    await launch({ as: ada, path: 'profile' });
    const release = server.link().holdNextRequest('DELETE /me');
    (await confirmed(/Delete account/, 'Delete my account')())();
    await expectShown('Sending your request…');
    await ada.ok('POST /auth/signout');
    await waitFor(() => expect(useCredentials.getState().ended).toBe(true));
    release();
    await expectShown(signedOut);
    expect(screen.queryByText(/will be removed/)).toBeNull();
  });

  test('a deletion that never arrived leaves the member signed in, and says so', async () => {
    const ada = await server.member();
    await launch({ as: ada, path: 'profile' });
    server.link().dropNext('DELETE /me');
    (await confirmed(/Delete account/, 'Delete my account')())();
    await expectShown(/Cannot reach the server/);
    await endSignIn(ada);
  });
});

test('a setting that the server refused is kept, marked, and sent once it answers', async () => {
  const ada = await server.member();
  await launch({ as: ada, path: 'profile' });
  const mend = server.link().refuseAll('PUT /settings', 'unavailable');
  await press('radio', 'Dark');
  await expectShown(/Your latest settings are on this device only/);
  mend();
  await restart('profile');
  await waitFor(async () => expect((await ada.ok('GET /settings')).theme).toBe('dark'));
});

test('the server’s clock is remembered for a launch without a connection', async () => {
  await advanceClock(server.url(), 120);
  await launch();
  const minutesAhead = () => Math.round((serverNow() - Date.now()) / 60_000);
  await waitFor(() => expect(minutesAhead()).toBe(120));
  act(() => onlineManager.setOnline(false));
  await restart();
  expect(minutesAhead()).toBe(120);
});

test('every store that is written to the device is read at launch', () => {
  const source = join(__dirname, '../src');
  const names = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .flatMap((name) => [
      ...readFileSync(join(source, name), 'utf8').matchAll(/[a-z]Store(?:<.*>)?\(\s*'([^']+)'/g),
    ])
    .map(([, name]) => name);
  const listed = [...deviceStores, ...memberStores].flatMap(({ onDevice }) => onDevice?.name ?? []);
  expect(listed.sort()).toEqual(names.sort());
});
