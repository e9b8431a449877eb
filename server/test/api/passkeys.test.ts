import { generateKeyPairSync } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createAuthenticator } from '../support/authenticator';
import { outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const site = 'https://vote.example.org';
const certificate = Buffer.alloc(32, 0xab);
const server = await startTestServer({
  env: { PUBLIC_URL: site, ANDROID_CERT_SHA256: Array(32).fill('AB').join(':') },
});
afterAll(server.stop);

const refused = '401 passkey_refused';
const beginAdding = (member) => member.ok('POST /auth/passkeys/register/options');
const add = (member, answer) => member.call('POST /auth/passkeys/register', answer);
const beginSignIn = () => server.guest.ok('POST /auth/passkeys/assert/options');
const signIn = (answer) => server.guest.call('POST /auth/passkeys/assert', answer);

async function memberWithPasskey() {
  const member = await server.member();
  const device = createAuthenticator(site);
  const { body: passkey } = await add(member, device.register(await beginAdding(member)));
  return { member, device, passkey };
}

test.each([
  ['the site', site],
  ['the Android app', `android:apk-key-hash:${certificate.toString('base64url')}`],
])('a passkey signs its member in from %s', async (_, origin) => {
  const { member, device } = await memberWithPasskey();
  expect((await signIn(device.assert(await beginSignIn(), { origin }))).body.user).toEqual(
    member.user,
  );
});

test('a challenge works once, and for five minutes', async () => {
  const { device } = await memberWithPasskey();
  const [options, stale] = [await beginSignIn(), await beginSignIn()];
  const race = [signIn(device.assert(options)), signIn(device.assert(options))];
  expect(await outcomes(race)).toEqual(['200', refused]);
  await server.advance(5);
  expect(await outcome(signIn(device.assert(stale)))).toBe(refused);
});

test.each([
  ['another site', { origin: 'https://other.example.org' }],
  ['an unverified user', { verified: false }],
  ['a counter that did not rise', { counter: 1 }],
  ['another key', { key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }],
])('an answer from %s is refused', async (_, fault) => {
  const { device } = await memberWithPasskey();
  expect(await outcome(signIn(device.assert(await beginSignIn())))).toBe('200');
  expect(await outcome(signIn(device.assert(await beginSignIn(), fault)))).toBe(refused);
});

test('a challenge serves only the member and the purpose that it was made for', async () => {
  const { member, device } = await memberWithPasskey();
  const other = await server.member();
  const fresh = createAuthenticator(site);
  expect(await outcome(signIn(device.assert(await beginAdding(member))))).toBe(refused);
  expect(await outcome(add(member, fresh.register(await beginSignIn())))).toBe(refused);
  expect(await outcome(add(other, fresh.register(await beginAdding(member))))).toBe(refused);
});

test('a passkey cannot be claimed by a second member', async () => {
  const { device } = await memberWithPasskey();
  const other = await server.member();
  expect(await outcome(add(other, device.register(await beginAdding(other))))).toBe(refused);
});

test('a member has at most 20 passkeys, however many are added at once', async () => {
  const member = await server.member();
  const challenges = await Promise.all(times(22, () => beginAdding(member)));
  const adding = challenges.map((options) =>
    add(member, createAuthenticator(site).register(options)),
  );
  const tooMany = '422 too_many_passkeys';
  expect(await outcomes(adding)).toEqual([...times(20, () => '201'), tooMany, tooMany]);
  expect(await outcome(member.call('POST /auth/passkeys/register/options'))).toBe(tooMany);
});

test.each([
  ['the longest id that WebAuthn allows', { idBytes: 1023 }, '201'],
  ['a key as long as RSA’s', { padding: 500 }, '201'],
  ['a padded key', { padding: 1000 }, refused],
  ['a key padded to 45 KB', { padding: 45_000 }, '422 invalid'],
  ['its own signature', { attest: (sig) => ({ fmt: 'packed', alg: -7, sig }) }, '201'],
])('a passkey with %s is taken or refused', async (_, shape, expected) => {
  const member = await server.member();
  const answer = createAuthenticator(site, shape).register(await beginAdding(member), shape);
  expect(await outcome(add(member, answer))).toBe(expected);
});

test('a padded id is refused, whatever id is claimed for it', async () => {
  const member = await server.member();
  const device = createAuthenticator(site, { idBytes: 4000 });
  const { credential } = device.register(await beginAdding(member));
  const claimed = { credential: { ...credential, id: 'AAAA', rawId: 'AAAA' } };
  expect(await outcome(add(member, claimed))).toBe(refused);
});

test('a certificate is refused unread, so the challenge is still good', async () => {
  const member = await server.member();
  const [device, options] = [createAuthenticator(site), await beginAdding(member)];
  const attest = () => ({ fmt: 'apple', x5c: [Buffer.alloc(8)] });
  expect(await outcome(add(member, device.register(options, { attest })))).toBe(refused);
  expect(await outcome(add(member, device.register(options)))).toBe('201');
});

test('an unknown, malformed or removed passkey is refused', async () => {
  const { member, device, passkey } = await memberWithPasskey();
  const { id } = device.assert(await beginSignIn()).credential;
  expect(await outcome(signIn(createAuthenticator(site).assert(await beginSignIn())))).toBe(
    refused,
  );
  expect(await outcome(signIn({ credential: { id } }))).toBe(refused);
  expect(await outcome(add(member, { credential: { id } }))).toBe(refused);

  expect(await member.all('GET /me/passkeys')).toEqual([passkey]);
  await member.ok('DELETE /me/passkeys/:id', { id: passkey.id });
  expect(await outcome(signIn(device.assert(await beginSignIn())))).toBe(refused);
});

test('a passkey does not reopen an account that is being deleted', async () => {
  const { member, device } = await memberWithPasskey();
  await member.ok('DELETE /me');
  expect(await outcome(signIn(device.assert(await beginSignIn())))).toBe('403 deletion_pending');
});
