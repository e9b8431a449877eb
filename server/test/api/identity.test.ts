import { afterAll, expect, test } from 'vitest';
import { days, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ env: { MODERATOR_EMAILS: 'boss@example.com' } });
afterAll(server.stop);

let made = 0;
const verify = (email) => server.guest.call('POST /auth/verify', { email, code: '000000' });
const signUp = ({ body }, handle = `person${++made}`) =>
  server.guest.call('POST /auth/signup', { ...body, handle, birthYear: 2000 });
const join = async (email) => signUp(await verify(email));
const claim = async (handle) => signUp(await verify(`handle${++made}@example.com`), handle);

test('all the forms of a mailbox make one account, and only the first signs in to it', async () => {
  const { user } = (await join('ann.lee@gmail.com')).body;
  for (const form of ['ann.lee+1@gmail.com', 'annlee@gmail.com', 'A.n.n.Lee+a+b@googlemail.com']) {
    expect(await outcome(server.guest.call('POST /auth/code', { email: form }))).toBe('204');
    expect(await outcome(verify(form)), form).toBe('409 mailbox_taken');
  }
  expect((await verify('ann.lee@gmail.com')).body.user).toEqual(user);
});

test('a tag is ignored at every domain, and dots only at Gmail', async () => {
  await join('bo.ek+school@example.org');
  expect(await outcome(verify('bo.ek@example.org'))).toBe('409 mailbox_taken');
  for (const other of ['boek@example.org', 'bo.ek@example.net', '+1@example.org', '+2@example.org'])
    expect(await outcome(join(other)), other).toBe('201');
});

test('forms of one mailbox that race make one account', async () => {
  const tickets = await Promise.all(times(5, (n) => verify(`racer+${n}@example.com`)));
  expect(await outcomes(tickets.map((ticket) => signUp(ticket)))).toEqual([
    '201',
    ...times(4, () => '409 mailbox_taken'),
  ]);
});

test('a form of an owner’s address is no owner, and does not keep the owner out', async () => {
  expect((await join('boss+x@example.com')).body.user.role).toBe('member');
  expect((await join('boss@example.com')).body.user.role).toBe('moderator');
  expect((await verify('boss+x@example.com')).body.user.role).toBe('member');
});

test('a mailbox stays taken until its account is removed', async () => {
  await (await server.member('leaver')).ok('DELETE /me');
  await server.advance(days(27));
  expect(await outcome(verify('leaver+again@example.com'))).toBe('409 mailbox_taken');
  await server.advance(days(1));
  expect(await outcome(signUp(await verify('leaver+again@example.com'), 'leaver'))).toBe('201');
});

test.each([
  ['paco', 'p\u0430co'],
  ['tom', '\u0422\u041E\u041C'],
  ['paula', 'pauIa'],
  ['oscar', '0SCAR'],
  ['emma', 'ernma'],
  ['علیرضا', 'علی\u200Cرضا'],
])('with %s taken, so is %s', async (handle, lookAlike) => {
  expect(await outcome(claim(handle))).toBe('201');
  expect((await claim(lookAlike)).body.error).toMatchObject({
    code: 'handle_taken',
    fields: { handle: 'That handle is taken' },
  });
});

test('look-alikes that race make one account', async () => {
  expect(await outcomes(['rosa', 'r\u043Esa', 'ros\u0430'].map(claim))).toEqual([
    '201',
    '409 handle_taken',
    '409 handle_taken',
  ]);
});

test.each([
  'm\u043Ederator',
  'm\u03BFderator',
  'admin',
  'ADM1N',
  '\u0410D\u041CIN',
  'adrnin',
  'ᴀᴅᴍɪɴ',
  'ᴍᴏᴅᴇʀᴀᴛᴏʀ',
  'ᴅᴇʟᴇᴛᴇᴅ',
  '\u0430d\u043Cin',
  '_ádmin_',
  'ｄｅｌｅｔｅｄ',
  'DELETED',
])('%s is reserved', async (handle) => {
  expect(await outcome(claim(handle))).toBe('409 handle_taken');
});

test('real names pass, in any script', async () => {
  const names = [
    ...[
      'Ian',
      'Lan',
      'Ali',
      'All',
      'José',
      'Jose',
      'Anna',
      'Анна',
      'Том',
      'Σοφία',
      'Işık',
      'Nguyễn',
    ],
    ...['Gal·la', 'badminton', 'さくら', '山田太郎', 'メアリー・アン', '김민준', 'محمد', 'ג׳ורג׳'],
    ...['محمد\u200Cرضا', 'ශ්\u200Dරීමාලි', 'प्रियंका', 'བསྟན་འཛིན', 'สมศักดิ์', 'ნინო', 'ሰላም'],
    ...['राम', 'सीता', 'प्रिया', 'សុខា'],
  ];
  for (const name of names) expect((await claim(name)).body.user?.handle).toBe(name);
});
