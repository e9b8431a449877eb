import { fireEvent, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { useCredentials } from '~/store/credentials';
import { useSignInProgress } from '~/store/sign-in-progress';
import { advanceClock } from '../../server/test/support/api-client';
import {
  expectGone,
  expectShown,
  launch,
  press,
  restart,
  signInOnScreen,
  type,
  withServer,
} from './support/app';

const server = withServer();

const tooYoung = 'You must be at least 13 to join';
const wrongCode = 'That code is wrong or has expired';
const handleOnDevice = () => useCredentials.getState().user?.handle;

async function askForCode(email) {
  await type('Email', email);
  await press('button', 'Send code');
  await expectShown('Check your email');
}

async function enterCode(code = '000000') {
  await type('Code', code);
  await press('button', 'Continue');
}

async function createAccount(handle, year = 2000) {
  await type('Handle', handle);
  await type('Birth year', String(year));
  await press('button', 'Create account');
}

test('a child who is refused gets no form for a day, while members still sign in', async () => {
  const parent = await server.member('parent');
  await launch({ path: 'sign-in' });
  await askForCode('child@example.com');
  await enterCode();
  await createAccount('child', new Date().getFullYear() - 9);
  await expectShown(tooYoung);
  expect(screen.queryByLabelText('Birth year')).toBeNull();
  await press('button', 'Keep browsing');

  await advanceClock(server.url(), 23 * 60);
  await restart('sign-in');
  await expectShown('Sign in with a code sent to your email.');
  await askForCode('another@example.com');
  await enterCode();
  await expectShown(tooYoung);
  await press('button', 'Keep browsing');
  await restart('sign-in');
  await signInOnScreen(parent);
  expect(handleOnDevice()).toBe('parent');
});

test('sign-up is offered again a day after a refusal', async () => {
  await launch({ path: 'sign-in' });
  await askForCode('child@example.com');
  await enterCode();
  await createAccount('child', new Date().getFullYear() - 9);
  await press('button', 'Keep browsing');

  await advanceClock(server.url(), 24 * 60 + 1);
  await restart('sign-in');
  await askForCode('sibling@example.com');
  await enterCode();
  await createAccount('sibling');
  await expectGone('Create your account');
  expect(handleOnDevice()).toBe('sibling');
});

test('a taken handle and a mistyped year are each shown, and can be corrected', async () => {
  await server.member('paco');
  await launch({ path: 'sign-in' });
  await askForCode('new@example.com');
  await enterCode();
  await createAccount('p\u0430co');
  await expectShown('That handle is taken');
  await createAccount('paquito', 2999);
  await expectShown(/^Enter the year you were born/);
  await expectGone('That handle is taken');
  await createAccount('paquito');
  await expectGone('Create your account');
  expect(handleOnDevice()).toBe('paquito');
});

test('another form of a member’s mailbox leads back to the address', async () => {
  const ann = await server.member('ann');
  await launch({ path: 'sign-in' });
  await askForCode('ann+2@example.com');
  await enterCode();
  await expectShown(/^This mailbox already has an account/);
  await press('button', 'Use another address');
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ann+2@example.com');
  await signInOnScreen(ann);
  expect(handleOnDevice()).toBe('ann');
});

test('taps on Continue, up to the moment that Sign-in closes, send the code once', async () => {
  const { email } = await server.member('tapper');
  await launch({ path: 'sign-in' });
  await askForCode(email);
  await type('Code', '000000');
  for (let field; (field = screen.queryByLabelText('Code')); await setImmediate()) {
    fireEvent(field, 'submitEditing');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  }
  expect(handleOnDevice()).toBe('tapper');
  expect(server.link().callsTo('POST /auth/verify')).toHaveLength(1);
});

test('the error of a wrong code goes when it is edited, or a new one is sent', async () => {
  await launch({ path: 'sign-in' });
  await askForCode('typist@example.com');
  await enterCode('000001');
  await expectShown(wrongCode);
  await type('Code', '00000');
  await expectGone(wrongCode);

  await enterCode('000002');
  await expectShown(wrongCode);
  await press('button', 'Send a new code');
  await expectGone(wrongCode);
});

test('a restart keeps each step, and the topic that Sign-in was opened for', async () => {
  const topic = await (await server.member()).publish();
  await launch({ path: `topic/${topic.id}` });
  await press('radio', /Tea/);
  await press('button', 'Sign in and vote');
  await askForCode('reader@example.com');

  await restart();
  await expectShown(/We sent a 6-digit code to reader@example.com/);
  await enterCode();
  await expectShown('Create your account');
  // As a browser reloads, at Sign-in's own address.
  await restart('sign-in');
  await createAccount('reader');
  await expectGone('Create your account');
  expect(handleOnDevice()).toBe('reader');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Topic',
    params: { id: topic.id },
  });
  expect(server.link().callsTo('POST /auth/code')).toHaveLength(1);
  expect(server.link().callsTo('POST /topics/:id/votes')).toHaveLength(0);
});

test.each([
  ['was closed', () => press('button', 'Close')],
  ['has expired', () => useSignInProgress.setState({ expiresAt: Date.now() - 60_000 })],
])('a sign-in that %s is not reopened by a restart', async (_, end) => {
  await launch({ path: 'sign-in' });
  await askForCode('gone@example.com');
  await end();
  await restart();
  await expectShown('No topics yet');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
