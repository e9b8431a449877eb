import { limits } from '@live-topic-voting/contract';
import type { Logger } from 'pino';
import { MINUTE, SECOND } from '../clock';
import type { Config } from '../config';
import { openOutbox, type MailOutcome } from './outbox';

export interface Mailer {
  sendCode: (email: string, code: string) => Promise<MailOutcome>;
  close?: () => Promise<void>;
}

const terminalMailer: Mailer = {
  sendCode: (email, code) => {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
    return Promise.resolve('accepted');
  },
};

/** `patienceMs` is how long a member waits to hear of a refusal. The app gives up after 15 s. */
export function createMailer(
  { SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' }: Config,
  log: Logger,
  patienceMs = 10 * SECOND,
): Mailer {
  if (!SMTP_URL) return terminalMailer;
  const outbox = openOutbox(SMTP_URL, log, { patienceMs, lifeMs: limits.codeMinutes * MINUTE });
  const from = MAIL_FROM ?? `Live Topic Voting <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    sendCode: (email, code) =>
      outbox.send({
        from,
        to: { name: '', address: email },
        subject: `Your sign-in code is ${code}`,
        text: `Enter ${code} in Live Topic Voting to sign in. It works once, for ${limits.codeMinutes} minutes.\n\nIf you did not ask for it, ignore this email.\n`,
      }),
    close: outbox.close,
  };
}
