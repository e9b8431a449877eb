import { afterAll, expect, test } from 'vitest';
import { days, hours, outcome, outcomes } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const thisYear = () => server.context.clock.now().getUTCFullYear();
let addresses = 0;

const verify = (email = `person${++addresses}@example.com`) =>
  server.guest.ok('POST /auth/verify', { email, code: '000000' });
const signUp = (ticket, fields) =>
  server.guest.call('POST /auth/signup', { ...ticket, birthYear: 2000, ...fields });

test.each([
  [-1, undefined, '422 invalid'],
  [12, undefined, '403 too_young'],
  [12, true, '403 too_young'],
  [13, false, '403 too_young'],
  [13, undefined, '422 invalid'],
  [13, true, '201'],
  [14, false, '201'],
])('turning %i this year, with hadBirthday %s, gives %s', async (age, hadBirthday, expected) => {
  const fields = { handle: `turns${age}`, birthYear: thisYear() - age, hadBirthday };
  expect(await outcome(signUp(await verify(), fields))).toBe(expected);
});

test('a refusal for age ends the sign-up token, and a mistyped year does not', async () => {
  const [child, typist] = [await verify(), await verify()];
  await signUp(child, { handle: 'young', birthYear: thisYear() - 9 });
  expect(await outcome(signUp(child, { handle: 'young' }))).toBe('401 signup_expired');
  const { body } = await signUp(typist, { handle: 'typist', birthYear: thisYear() + 80 });
  expect(body.error.fields).toHaveProperty('birthYear');
  expect(await outcome(signUp(typist, { handle: 'typist' }))).toBe('201');
});

test('nothing is kept of someone too young', async () => {
  await signUp(await verify('child@example.com'), { handle: 'child', birthYear: thisYear() - 9 });
  expect(await server.everythingStored()).not.toContain('child');
});

test.each([
  ...['ab', 'x'.repeat(21), 'two words', '<b>', 'someone\u034F', 'someone\u3164', 'some\u200Done'],
  ...['', 'ab\u0316\u0317', '\u0301abc'],
  `abc${'\u0301'.repeat(200)}`,
])('the handle %j is refused', async (handle) => {
  const { status, body } = await signUp(await verify(), { handle });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['handle']]);
});

test('a handle is taken whatever its case or width, and another can then be tried', async () => {
  await signUp(await verify(), { handle: 'Straße' });
  const ticket = await verify();
  for (const handle of ['STRASSE', 'ｓｔｒａｓｓｅ'])
    expect(await outcome(signUp(ticket, { handle }))).toBe('409 handle_taken');
  expect((await signUp(ticket, { handle: 'さくら' })).body.user.handle).toBe('さくら');
});

test('an address makes one account, even from two devices at once', async () => {
  const tickets = [await verify('same@example.com'), await verify('SAME@example.com')];
  const race = tickets.map((ticket, n) => signUp(ticket, { handle: `same${n}` }));
  expect(await outcomes(race)).toEqual(['201', '401 signup_expired']);
});

test('a sign-up token is for one address and one hour', async () => {
  const { signupToken } = await verify();
  const otherAddress = Buffer.from('victim@example.com').toString('base64url');
  const altered = { signupToken: `${signupToken.split('.')[0]}.${otherAddress}` };
  expect(await outcome(signUp(altered, { handle: 'altered' }))).toBe('401 signup_expired');
  await server.advance(hours(1));
  expect(await outcome(signUp({ signupToken }, { handle: 'late' }))).toBe('401 signup_expired');
});

test('with the stand-ins, each address has a fixed token that never expires', async () => {
  const [member, other] = await server.members(2);
  await server.advance(days(1000));
  expect(await member.ok('GET /me')).toEqual(member.user);
  expect((await verify(member.email)).token).toBe(member.token);
  expect(other.token).not.toBe(member.token);
  expect((await verify('moderator@example.com')).user.role).toBe('moderator');
});
