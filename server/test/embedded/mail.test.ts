import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '~/lib/config';
import { createMailer } from '~/lib/mail/mailer';
import { freePort } from '../../../utils/postgres/throwaway-postgres';
import { startMailServer } from '../../../utils/soak/mail-server';
import { times } from '../support/replies';

const email = 'ann@example.com';
const code = '123456';
/** A member who waits for the outcome however slow this machine is, and one who does not wait. */
const [patient, impatient] = [3_600_000, 0];

async function mailServer(options = {}) {
  const server = await startMailServer(options);
  onTestFinished(server.stop);
  return server;
}

function mailerFor(SMTP_URL, patienceMs = patient) {
  const lines = [];
  const log = pino({}, { write: (line) => lines.push(line) });
  const mailer = createMailer(readConfig({ SMTP_URL }), log, patienceMs);
  onTestFinished(mailer.close);
  return { ...mailer, logged: () => lines.join('') };
}

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/** Records the logins that a server hears, and whether each was encrypted. */
function withLogins() {
  const logins = [];
  const onAuth = ({ password }, { secure }, done) => {
    logins.push({ password, secure });
    done(password === 'hunter2' ? null : smtpError(535, 'Bad login'), { user: 'me' });
  };
  return { logins, options: { onAuth, allowInsecureAuth: true } };
}

/** 0.0.0.0 reaches this machine's own server, yet is not a loopback address. */
const asRemote = ({ url }, query = '') => url.replace('127.0.0.1', 'me:hunter2@0.0.0.0') + query;

test('400 codes all pass through a server that allows three connections', async () => {
  const server = await mailServer({ maxClients: 3 });
  const mailer = mailerFor(server.url);
  const emails = times(400, (n) => `pupil${n}@example.com`);
  const outcomes = await Promise.all(emails.map((to) => mailer.sendCode(to, code)));
  expect(outcomes).toEqual(times(400, () => 'accepted'));
  expect(await Promise.all(emails.map(server.codeFor))).toEqual(times(400, () => code));
  expect(mailer.logged()).toMatch(/Too many connected.*maxConnections/);
});

test('a member is answered while a slow server still holds the mail, which then arrives', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const server = await mailServer({ inspect: () => held });
  expect(await mailerFor(server.url, impatient).sendCode(email, code)).toBe('accepted');
  release();
  expect(await server.codeFor(email)).toBe(code);
});

test('a mail that is put off is tried again', async () => {
  let attempts = 0;
  const server = await mailServer({
    onRcptTo: (_, __, done) => done(++attempts < 3 ? smtpError(451, 'Greylisted') : null),
  });
  expect(await mailerFor(server.url).sendCode(email, code)).toBe('accepted');
  expect([attempts, await server.codeFor(email)]).toEqual([3, code]);
});

test('a refusal is reported at once, and logged without the address', async () => {
  let attempts = 0;
  const server = await mailServer({
    onRcptTo: ({ address }, _, done) =>
      done(smtpError(550, `5.1.1 No ${address}, try ${++attempts}`)),
  });
  const mailer = mailerFor(server.url);
  expect([await mailer.sendCode(email, code), attempts]).toEqual(['refused', 1]);
  expect(mailer.logged()).toContain('550 5.1.1');
  expect(mailer.logged()).not.toContain('ann@');
});

test('an address that no mail can be sent to is logged with a cause, and not quoted', async () => {
  const mailer = mailerFor((await mailServer()).url);
  expect(await mailer.sendCode('.ann@example.com', code)).toBe('refused');
  expect(mailer.logged()).toContain('"cause":"A malformed address"');
  expect(mailer.logged()).not.toContain('ann');
});

test('a wrong password is logged as such, and not quoted', async () => {
  const server = await mailServer(withLogins().options);
  const mailer = mailerFor(server.url.replace('//', '//me:hunter3@'));
  expect(await mailer.sendCode(email, code)).toBe('refused');
  expect(mailer.logged()).toMatch(/535 Bad login.*Check the user and the password in SMTP_URL/);
  expect(mailer.logged()).not.toContain('hunter3');
});

test('a server that is down is reported to a member who still waits', async () => {
  const mailer = mailerFor(`smtp://127.0.0.1:${await freePort()}`);
  expect(await mailer.sendCode(email, code)).toBe('refused');
  expect(mailer.logged()).toMatch(/ECONNREFUSED.*Check the host, port and scheme/);
});

test('once the member is answered, mail waits for a server that is down', async () => {
  const port = await freePort();
  const mailer = mailerFor(`smtp://127.0.0.1:${port}`, impatient);
  expect(await mailer.sendCode(email, code)).toBe('accepted');
  await expect.poll(mailer.logged).toContain('will be tried again');
  expect(await (await mailServer({ port })).codeFor(email)).toBe(code);
});

test('stopping lets queued mail leave', async () => {
  const taken = [];
  const server = await mailServer({ inspect: async (to) => taken.push(to) });
  const mailer = mailerFor(server.url, impatient);
  await mailer.sendCode(email, code);
  await mailer.close();
  expect(taken).toEqual([email]);
});

test('a server beyond loopback that offers no STARTTLS gets neither password nor code', async () => {
  const { logins, options } = withLogins();
  const taken = [];
  const server = await mailServer({ ...options, inspect: async (to) => taken.push(to) });
  const mailer = mailerFor(asRemote(server));
  expect([await mailer.sendCode(email, code), logins, taken]).toEqual(['refused', [], []]);
  expect(mailer.logged()).toContain('requireTLS=false');
});

test.each(['?requireTLS=false', '?ignoreTLS=true'])('%s waives TLS', async (query) => {
  const server = await mailServer(withLogins().options);
  expect(await mailerFor(asRemote(server, query)).sendCode(email, code)).toBe('accepted');
  expect(await server.codeFor(email)).toBe(code);
});

test('STARTTLS is used when offered, and its certificate is checked', async () => {
  const { logins, options } = withLogins();
  const server = await mailServer({ ...options, disabledCommands: [] });
  const checking = mailerFor(asRemote(server));
  expect([await checking.sendCode(email, code), logins]).toEqual(['refused', []]);
  expect(checking.logged()).toMatch(/"cause":"[^"]*certificate/);

  const trusting = mailerFor(asRemote(server, '?tls.rejectUnauthorized=false'));
  expect(await trusting.sendCode(email, code)).toBe('accepted');
  expect(logins).toEqual([{ password: 'hunter2', secure: true }]);
});
