import { closeCodes } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '~/lib/config';
import { createMailer } from '~/lib/mailer';
import { realSignInPolicy } from '~/services/accounts/sessions';
import { signIn } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { startMailServer } from '../support/mail-server';
import { days, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const mail = await startMailServer();
const server = await startTestServer({
  env: { MODERATOR_EMAILS: 'Boss@Example.com', LOG_LEVEL: 'silent' },
  parts: {
    signInPolicy: realSignInPolicy,
    mailer: createMailer(readConfig({ SMTP_URL: mail.url })),
  },
});
afterAll(() => Promise.all([server.stop(), mail.stop()]));

const wrong = '401 wrong_code';
const join = (handle) => signIn(server.url, handle, mail.codeFor);
const ask = (email, headers = {}) => server.guest.call('POST /auth/code', { email }, headers);
const verify = (email, code) => server.guest.call('POST /auth/verify', { email, code });

async function codeSentTo(email) {
  await ask(email);
  return mail.codeFor(email.toLowerCase());
}

// Throttles run on the system's clock. Once the server's has moved ahead, its purge job can clear
// one in mid-test, so these two come first.
test('codes are throttled for each address', async () => {
  const answers = await outcomes(times(6, () => ask('eager@example.com')));
  expect(answers).toEqual([...times(5, () => '204'), '429 too_many_attempts']);
  expect(Number((await ask('EAGER@example.com')).headers['retry-after'])).toBeGreaterThan(0);
  expect(await outcome(ask('patient@example.com'))).toBe('204');
});

test('sign-in steps are throttled for each client network behind a proxy', async () => {
  const from = (client) =>
    server.guest.call('POST /auth/passkeys/assert/options', {}, { 'x-forwarded-for': client });
  const answers = await outcomes(times(301, (n) => from(`2001:db8::${n}`)));
  expect(answers.slice(299)).toEqual(['200', '429 too_many_attempts']);
  expect(await outcome(from('2001:db8:1::1'))).toBe('200');
});

test('a mailed code signs in, whatever the case of the address', async () => {
  const { user, token } = await join('ada');
  const { body } = await verify(' ADA@example.COM', await codeSentTo('Ada@Example.com'));
  expect(body.user).toEqual({ id: user.id, handle: 'ada', role: 'member', status: 'active' });
  expect(body.token).not.toBe(token);
});

test('moderators are the addresses that the operator lists', async () => {
  expect((await join('boss')).user.role).toBe('moderator');
});

test('a code works once, for its own address', async () => {
  const code = await codeSentTo('once@example.com');
  await ask('other@example.com');
  expect(await outcome(verify('other@example.com', code))).toBe(wrong);
  expect(await outcomes(times(2, () => verify('once@example.com', code)))).toEqual(['200', wrong]);
});

test('a new code replaces the last', async () => {
  const email = 'twice@example.com';
  const [first, second] = [await codeSentTo(email), await codeSentTo(email)];
  expect(await outcome(verify(email, first))).toBe(wrong);
  expect(await outcome(verify(email, second))).toBe('200');
});

test.each([
  [9, '200'],
  [10, wrong],
])('after %i minutes a code gives %s', async (minutes, expected) => {
  const code = await codeSentTo('slow@example.com');
  await server.advance(minutes);
  expect(await outcome(verify('slow@example.com', code))).toBe(expected);
});

test.each([
  [4, '200'],
  [5, wrong],
])('after %i wrong tries the right code gives %s', async (tries, expected) => {
  const email = 'typos@example.com';
  const code = await codeSentTo(email);
  expect(await outcomes(times(tries, () => verify(email, '000000')))).toEqual(
    times(tries, () => wrong),
  );
  expect(await outcome(verify(email, code))).toBe(expected);
});

test('no reply reveals whether an address has an account', async () => {
  const repliesFor = async (email) =>
    [await ask(email), await verify(email, '000000')].map(({ status, text }) => [status, text]);
  const { email } = await join('known');
  expect(await repliesFor(email)).toEqual(await repliesFor('unknown@example.com'));
});

test('a mail that the server refuses is reported', async () => {
  expect(await outcome(ask('bounce@example.com'))).toBe('503 mail_failed');
});

test('codes and tokens are stored only as hashes', async () => {
  const { token } = await join('hashed');
  const code = await codeSentTo('pending@example.com');
  const { body } = await verify('new@example.com', await codeSentTo('new@example.com'));
  const stored = await server.everythingStored();
  for (const secret of [token, `"${code}"`, body.signupToken, 'pending@', 'new@'])
    expect(stored).not.toContain(secret);
});

test('signing out ends that token and its sockets, and no other', async () => {
  const [phone, tablet] = [await join('two_devices'), await join('two_devices')];
  const [phoneLive, tabletLive] = [await connectLive(phone), await connectLive(tablet)];
  await phone.ok('POST /auth/signout');

  expect(await phoneLive.closed).toBe(closeCodes.signedOut);
  expect(await outcome(phone.call('GET /me'))).toBe('401 sign_in_required');
  expect(await outcome(phone.call('GET /topics'))).toBe('401 sign_in_required');
  expect((await tabletLive.subscribe(await tablet.publish())).status).toBe('open');
});

test('a token lasts 180 days, on sockets too', async () => {
  const member = await join('long_gone');
  const live = await connectLive(member);
  await server.advance(days(179));
  expect(await outcome(member.call('GET /me'))).toBe('200');
  await server.advance(days(1));
  expect(await outcome(member.call('GET /me'))).toBe('401 sign_in_required');
  expect(await live.closed).toBe(closeCodes.signedOut);
});
