import { closeCodes } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { readConfig } from '~/lib/config';
import { createLogger } from '~/lib/logger';
import { createMailer } from '~/lib/mail/mailer';
import { realSignInPolicy } from '~/services/accounts/sessions';
import { startMailServer } from '../../../utils/soak/mail-server';
import { signIn } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { days, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const mail = await startMailServer({
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
});
const server = await startTestServer({
  env: { MODERATOR_EMAILS: 'Boss@Example.com', LOG_LEVEL: 'silent' },
  parts: {
    signInPolicy: realSignInPolicy,
    mailer: createMailer(readConfig({ SMTP_URL: mail.url }), createLogger('silent')),
  },
});
afterAll(() => Promise.all([server.stop(), mail.stop()]));

const wrong = '401 wrong_code';
const join = (handle) => signIn(server.url, handle, mail.codeFor);
const ask = (email) => server.guest.call('POST /auth/code', { email });
const verify = (email, code) => server.guest.call('POST /auth/verify', { email, code });

async function codeSentTo(email) {
  await ask(email);
  return mail.codeFor(email.toLowerCase());
}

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

test('a resend leaves the two codes before it good, and a sign-in ends them all', async () => {
  const email = 'resent@example.com';
  const codes = [];
  while (codes.length < 4) codes.push(await codeSentTo(email));
  expect(await outcome(verify(email, codes[0]))).toBe(wrong);
  expect(await outcome(verify(email, codes[1]))).toBe('200');
  expect(await outcomes(codes.map((code) => verify(email, code)))).toEqual(times(4, () => wrong));
});

test('a code is for the very address that it was sent to', async () => {
  await ask('boss@example.com');
  const code = await codeSentTo('boss+1@example.com');
  expect(await outcome(verify('boss@example.com', code))).toBe(wrong);
});

test.each([
  ['ana@piñata.example', 'ana@xn--piata-pta.example', 'ana@piñata.example'],
  ['o’neil@example.com', "o'neil@example.com", "o'neil@example.com"],
  ['\u202aＫｅｎ＠example。com\u202c ', 'ken@example.com', 'ken@example.com'],
])('%s is read as %s, and so is a pasted code', async (typed, read, delivered) => {
  await ask(typed);
  const code = await mail.codeFor(delivered);
  const pasted = `\u202a${code.slice(0, 3)}–${code.slice(3)}\u202c`;
  const { body } = await verify(read, pasted);
  expect(body).toHaveProperty('signupToken');
});

test.each([
  ['email', { email: `a${'\u0301'.repeat(30_000)}`, code: '123456' }],
  ['email', { email: 'ann@example.com@example.org', code: '123456' }],
  ['code', { email: 'ann@example.com', code: `123456${' '.repeat(100)}` }],
])('an overlong or malformed %s is refused', async (field, input) => {
  const { status, body } = await server.guest.call('POST /auth/verify', input);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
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

test('a member has 50 sign-ins, and another ends the oldest', async () => {
  const oldest = await join('many_devices');
  const live = await connectLive(oldest);
  await server.query(
    `insert into sessions (token_digest, user_id, created_at)
     select n, $1, $2 from generate_series(1, 48) as n`,
    [oldest.user.id, server.timeIn(1)],
  );
  const fiftieth = await join('many_devices');
  expect(await outcome(oldest.call('GET /me'))).toBe('200');
  const newest = await join('many_devices');
  expect(await live.closed).toBe(closeCodes.signedOut);
  expect(
    await Promise.all([oldest, fiftieth, newest].map((m) => outcome(m.call('GET /me')))),
  ).toEqual(['401 sign_in_required', '200', '200']);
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
