import { limits, unsetCommunity } from '@live-topic-voting/contract';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '~/lib/config';
import { createLogger } from '~/lib/logger';
import { createMailer } from '~/lib/mail/mailer';
import { startMailServer } from '../../../utils/soak/mail-server';
import { send } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { outcome, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ env: { MODERATOR_EMAILS: 'head@elsewhere.test' } });
afterAll(server.stop);
const { guest, url } = server;
const owner = await server.moderator();
const change = (settings) => owner.call('PUT /moderation/community', settings);
const atFirst = await guest.ok('GET /community');
beforeEach(() => change(unsetCommunity));

test('what an owner sets is public at once, a blank unsets it, and every socket hears', async () => {
  expect(atFirst).toEqual(unsetCommunity);
  const live = await connectLive(guest);
  await change({ name: ' Hill\nSchool ', about: 'Ours', rules: '1. Be kind\r\n2. No names' });
  await change({ about: ' \u200b ' });
  expect(await guest.ok('GET /community')).toEqual({
    ...unsetCommunity,
    name: 'Hill School',
    rules: '1. Be kind\n2. No names',
  });
  await expect.poll(() => live.messages).toContainEqual({ type: 'community' });
});

test.each([
  ['name', limits.communityName.max],
  ['about', limits.communityAbout.max],
  ['rules', limits.communityRules.max],
])('the %s takes %i characters and no more', async (field, max) => {
  expect(await outcome(change({ [field]: '👍🏽'.repeat(max) }))).toBe('200');
  expect((await change({ [field]: 'x'.repeat(max + 1) })).body.error.fields).toHaveProperty(field);
});

test('the name stays text on the shared page, the app’s page and its manifest', async () => {
  const pages = [`/t/${(await owner.publish()).id}`, '/t/nothing', '/app/', '/app/profile'];
  for (const path of pages) expect((await send(url + path)).text).toContain('Live Topic Voting');

  const name = `"><script>$&'</script>`;
  await change({ name, about: 'Ours' });
  for (const path of pages) {
    const { text } = await send(url + path);
    expect(text, path).toContain('&quot;&gt;&lt;script&gt;$&amp;&#39;&lt;/script&gt;');
    expect(text, path).not.toMatch(/Live Topic Voting|<script>/);
  }
  const { body: manifest } = await send(`${url}/app/manifest.webmanifest`);
  expect(manifest).toMatchObject({ name, description: 'Ours', start_url: '/app/' });
  for (const { src } of manifest.icons)
    expect((await send(url + src)).headers['content-type']).toBe('image/png');
});

test('the name stays text in the mail’s sender, subject and body', async () => {
  const mails = [];
  const smtp = await startMailServer({ inspect: async (_, mail) => mails.push(mail) });
  const mailer = createMailer(readConfig({ SMTP_URL: smtp.url }), createLogger('silent'));
  const mailing = await startTestServer({ parts: { mailer } });
  onTestFinished(() => mailing.stop().then(smtp.stop));
  const moderator = await mailing.moderator();
  async function mailFrom(name) {
    await moderator.ok('PUT /moderation/community', { name });
    await mailing.guest.ok('POST /auth/code', { email: 'ann@example.com' });
    return mails.at(-1);
  }

  expect(await mailFrom(null)).toContain('From: Live Topic Voting <no-reply@localhost>');
  const plain = await mailFrom('Hill School');
  expect(plain).toContain('From: Hill School <no-reply@localhost>');
  expect(plain).toMatch(/Subject: Your sign-in code is \d{6} \(Hill School\)/);
  expect(plain).toContain('to sign in to Hill School.');
  const hostile = await mailFrom('A <a@b.test>,\r\nBcc: c@d.test');
  expect(hostile).toContain('From: "A <a@b.test>, Bcc: c@d.test" <no-reply@localhost>');
  expect(hostile).not.toMatch(/^Bcc:/m);
  const [headers] = (await mailFrom('=?UTF-8?B?QmFuaw==?=')).split('\r\n\r\n');
  expect(headers).not.toContain('=?UTF-8?B?QmFuaw==?=');
});

describe('with email domains', () => {
  const verify = (email) => guest.call('POST /auth/verify', { email, code: '000000' });

  test('they are stored as addresses are, and anything but a domain is refused', async () => {
    const typed = [' @School.Example ', '*.school.example', 'Bücher.example', '学校。ｊｐ'];
    expect((await change({ emailDomains: typed })).body.emailDomains).toEqual([
      'school.example',
      'xn--bcher-kva.example',
      'xn--48s290a.jp',
    ]);
    for (const bad of ['', 'school', 'ann@school.example', 'https://a.example', 'a..example'])
      expect(await outcome(change({ emailDomains: [bad] })), bad).toBe('422 invalid');
    const tooMany = times(limits.emailDomains + 1, (n) => `d${n}.example`);
    expect(await outcome(change({ emailDomains: tooMany }))).toBe('422 invalid');
  });

  test.each([
    ['ann@school.example', '200'],
    ['ann@Pupils.School.example', '200'],
    ['ann@bücher.example', '200'],
    ['head@elsewhere.test', '200'],
    ['head+x@elsewhere.test', '403 domain_not_allowed'],
    ['ann@highschool.example', '403 domain_not_allowed'],
    ['ann@school.example.test', '403 domain_not_allowed'],
    ['ann.school.example@other.test', '403 domain_not_allowed'],
  ])('%s is sent a code, and entering it gives %s', async (email, expected) => {
    await change({ emailDomains: ['school.example', 'bücher.example'] });
    await guest.ok('POST /auth/code', { email });
    const guess = guest.call('POST /auth/verify', { email, code: '999999' });
    expect(await outcome(guess)).toBe('401 wrong_code');
    expect(await outcome(verify(email))).toBe(expected);
  });

  test('members stay, and a sign-up that began earlier is refused', async () => {
    const member = await server.member();
    const { signupToken } = (await verify('late@example.com')).body;
    await change({ emailDomains: ['school.example'] });
    expect((await verify(member.email)).body.user).toEqual(member.user);
    const late = guest.call('POST /auth/signup', { signupToken, handle: 'late', birthYear: 2000 });
    expect(await outcome(late)).toBe('403 domain_not_allowed');
  });
});
