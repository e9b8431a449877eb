import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientNetwork } from '~/lib/client-network';
import { useOf } from '~/services/accounts/allowances';
import { sendCode } from '~/services/accounts/send-code';
import { caller } from '../support/api-client';
import { startRealSignIn } from '../support/real-sign-in';
import { days, outcome, outcomes, times } from '../support/replies';

const server = await startRealSignIn({ MODERATOR_EMAILS: 'head@example.com' });
afterAll(server.stop);

const wrong = '401 wrong_code';
const tooMany = '429 too_many_attempts';
let networks = 0;
const newVisitor = () => server.from(`203.0.113.${++networks}`);
/** No real code is 000000. */
const guessWrong = (visitor, email, count) =>
  outcomes(times(count, () => visitor.verify(email, '000000')));
const askMany = (visitor, count, emailOf) => outcomes(times(count, (n) => visitor.ask(emailOf(n))));

/** Stores uses as that many calls would have, to reach a large allowance quickly. */
function useUp(name, address, count) {
  const { key, minutes } = useOf(name, clientNetwork(address));
  return server.query(
    'insert into allowance_uses (key, expires_at) select $1, $2 from generate_series(1, $3)',
    [key, server.timeIn(minutes), count],
  );
}

test('a stranger’s requests and guesses do not lock an address’s owner out', async () => {
  const [owner, stranger, email] = [newVisitor(), newVisitor(), 'ann@example.com'];
  expect(await askMany(stranger, 6, () => email)).toEqual([...times(5, () => '204'), tooMany]);
  const code = await owner.codeSentTo(email);
  expect(await guessWrong(stranger, email, 30)).toEqual([
    ...times(25, () => wrong),
    ...times(5, () => tooMany),
  ]);
  expect(await outcome(stranger.verify(email, code))).toBe(tooMany);
  expect(await outcome(owner.verify(email, code))).toBe('200');
});

test('a network has five tries at each code', async () => {
  const [visitor, email] = [newVisitor(), 'tries@example.com'];
  const first = await visitor.codeSentTo(email);
  await guessWrong(visitor, email, 5);
  const second = await visitor.codeSentTo(email);
  expect(await outcome(visitor.verify(email, first))).toBe(wrong);
  await guessWrong(visitor, email, 3);
  expect(await outcome(visitor.verify(email, second))).toBe('200');
});

test('a mailbox takes 100 wrong guesses a day, from all networks and in all its forms', async () => {
  for (const email of times(4, (n) => `target+${n}@example.com`)) {
    const visitor = newVisitor();
    await visitor.ask(email);
    expect(await guessWrong(visitor, email, 25)).toEqual(times(25, () => wrong));
  }
  const owner = newVisitor();
  await server.advance(days(1) - 5);
  const refused = await owner.enter('target@example.com');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers['retry-after'])).toBeLessThanOrEqual(300);
  await server.advance(5);
  expect(await outcome(owner.enter('target@example.com'))).toBe('200');
});

test('guesses at an address with no code cost it nothing', async () => {
  const visitor = newVisitor();
  expect(await guessWrong(visitor, 'idle@example.com', 30)).toEqual(times(30, () => wrong));
  expect(await outcome(visitor.enter('idle@example.com'))).toBe('200');
});

test('a mailbox is sent 20 codes in ten minutes and 80 a day, a quarter for each network', async () => {
  const visitors = times(4, newVisitor);
  const formOf = (n) => `b.u.s.y+${n}@googlemail.com`;
  const latecomer = newVisitor();
  for (let round = 0; round < 4; round += 1) {
    for (const visitor of visitors)
      expect(await askMany(visitor, 6, formOf)).toEqual([...times(5, () => '204'), tooMany]);
    expect(await outcome(latecomer.ask('busy@gmail.com'))).toBe(tooMany);
    await server.advance(10);
  }
  expect(await outcome(latecomer.ask('busy@gmail.com'))).toBe(tooMany);
  await server.advance(days(1) - 40);
  expect(await outcome(latecomer.ask('busy@gmail.com'))).toBe('204');
});

test('codes that could not be sent neither lock the address nor end an earlier code', async () => {
  const [visitor, email] = [newVisitor(), 'unlucky@example.com'];
  const code = await visitor.codeSentTo(email);
  server.post.refusing = true;
  for (let tries = 0; tries < 6; tries += 1)
    expect(await outcome(visitor.ask(email))).toBe('503 mail_failed');
  server.post.refusing = false;
  expect(await outcome(visitor.verify(email, code))).toBe('200');
  expect(await outcome(visitor.ask(email))).toBe('204');
});

test('a class signs up at once from one address', async () => {
  const school = newVisitor();
  const joining = times(120, (n) => school.signUp(`pupil${n}@example.com`, `pupil${n}`));
  expect(await outcomes(joining)).toEqual(times(120, () => '201'));
});

test('a crowd that is signing in shares a few transactions, and leaves the pool to the votes', async () => {
  const [crowd, pool] = [newVisitor(), server.context.db.$client];
  const connect = vi.spyOn(pool, 'connect');
  onTestFinished(() => connect.mockRestore());
  await Promise.all(times(200, (n) => sendCode(server.context, `crowd${n}@example.com`, 'crowd')));
  // Four batches, and perhaps the minute's jobs.
  expect(connect.mock.calls.length).toBeLessThan(50);
  expect(await outcome(crowd.enter('crowd0@example.com'))).toBe('200');
});

test('a network may have 3,000 unused codes in any ten minutes', async () => {
  const school = server.from('198.51.100.1');
  await useUp('unusedCodes', '198.51.100.1', 2998);
  const code = await school.codeSentTo('first@example.com');
  expect(await askMany(school, 3, (n) => `next${n}@example.com`)).toEqual([
    '204',
    tooMany,
    tooMany,
  ]);
  expect(await outcome(newVisitor().ask('elsewhere@example.com'))).toBe('204');

  await newVisitor().verify('first@example.com', code);
  expect(await askMany(school, 2, (n) => `later${n}@example.com`)).toEqual(['204', tooMany]);
  await server.advance(10);
  expect(await outcome(school.ask('last@example.com'))).toBe('204');
});

test('a network makes 5,000 accounts a day, and an owner’s besides', async () => {
  const campus = server.from('198.51.100.2');
  await useUp('accounts', '198.51.100.2', 4999);
  const joining = times(3, (n) => campus.signUp(`student${n}@example.com`, `student${n}`));
  expect(await outcomes(joining)).toEqual(['201', tooMany, tooMany]);
  expect(await outcome(campus.signUp('head@example.com', 'head'))).toBe('201');
  await server.advance(days(1));
  expect(await outcome(campus.signUp('fresher@example.com', 'fresher'))).toBe('201');
});

test('a network may have 3,000 unanswered passkey challenges', async () => {
  const begin = () => server.from('198.51.100.3').call('POST /auth/passkeys/assert/options');
  await useUp('networkChallenges', '198.51.100.3', 2999);
  expect(await outcomes(times(2, begin))).toEqual(['200', tooMany]);
});

test('a member may have 20 unanswered passkey challenges', async () => {
  const member = caller(server.url, (await newVisitor().signUp('keys@example.com', 'keys')).body);
  const begin = () => member.call('POST /auth/passkeys/register/options');
  expect(await outcomes(times(21, begin))).toEqual([...times(20, () => '200'), tooMany]);
});

async function useAllowance(target, email, addressOf) {
  for (let used = 0; used < 5; used += 1) await target.from(addressOf(used)).codeSentTo(email);
  return (address) => outcome(target.from(address).ask(email));
}

test('behind a proxy each client has its own allowance, and cannot forge another', async () => {
  const askFrom = await useAllowance(server, 'proxied@example.com', () => '192.0.2.1');
  expect(await askFrom('198.51.100.9, 192.0.2.1')).toBe(tooMany);
  expect(await askFrom('::ffff:192.0.2.1')).toBe(tooMany);
  expect(await askFrom('192.0.2.2')).toBe('204');
  expect(await outcome(server.from('192.0.2.1').call('GET /topics'))).toBe('200');
});

test('the addresses of one IPv6 customer share an allowance', async () => {
  const askFrom = await useAllowance(server, 'six@example.com', (n) => `2001:db8:0:${n}::${n}`);
  expect(await askFrom('2001:0DB8:0000:00ff:1:2:3:4')).toBe(tooMany);
  expect(await askFrom('2001:db8:0:100::1')).toBe('204');
});

test('the header is ignored unless it comes from a trusted proxy', async () => {
  const direct = await startRealSignIn({ TRUST_PROXY: '127.0.0.2' });
  onTestFinished(direct.stop);
  const askFrom = await useAllowance(direct, 'direct@example.com', (n) => `203.0.113.${n}`);
  expect(await askFrom('198.51.100.9')).toBe(tooMany);
});
