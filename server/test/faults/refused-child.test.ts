import { afterAll, expect, test } from 'vitest';
import { useOf } from '~/services/accounts/allowances';
import { startRealSignIn } from '../support/real-sign-in';
import { outcome } from '../support/replies';

const server = await startRealSignIn();
afterAll(server.stop);

const [home, school] = [server.from('203.0.113.1'), server.from('203.0.113.2')];
const birthYear = new Date().getUTCFullYear() - 9;
const applyWith = (signupToken) =>
  outcome(home.call('POST /auth/signup', { signupToken, handle: 'young', birthYear }));

/** All but the tries at each code, which name only its number and a network. */
async function kept() {
  const tries = [1, 2, 3, 4, 5].map((id) => useOf('triesAtCode', String(id), '203.0.113.2').key);
  return {
    uses: await server.query('select * from allowance_uses where key <> all($1) order by 1, 2, 3', [
      tries,
    ]),
    codes: await server.query('select * from sign_in_codes'),
    tickets: await server.query('select * from tickets'),
  };
}

test('a refused child’s sends, guesses and codes are erased, and nobody else’s', async () => {
  await school.ask('adult@example.com');
  await school.verify('adult@example.com', '000000');
  const before = await kept();

  const email = 'child@example.com';
  await school.ask(email);
  await school.verify(email, '000000');
  const { signupToken } = (await home.enter(email)).body;
  await home.ask(email);
  expect(await applyWith(signupToken)).toBe('403 too_young');
  expect(await kept()).toEqual(before);

  const madeUp = `x.${Buffer.from('adult@example.com').toString('base64url')}`;
  expect(await applyWith(madeUp)).toBe('403 too_young');
  expect(await kept()).toEqual(before);
});
