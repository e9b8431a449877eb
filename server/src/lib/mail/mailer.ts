import { limits, productName } from '@live-topic-voting/contract';
import type { Logger } from 'pino';
import { MINUTE, SECOND } from '../clock';
import type { Config } from '../config';
import { openOutbox, type MailOutcome } from './outbox';

export interface Mailer {
  sendCode: (email: string, code: string, communityName?: string | null) => Promise<MailOutcome>;
  close?: () => Promise<void>;
}

const terminalMailer: Mailer = {
  sendCode: (email, code) => {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
    return Promise.resolve('accepted');
  },
};

/** A mail reader would decode `=?…?=` in a header. A word joiner keeps it as it was typed. */
const asHeaderText = (text: string): string => text.replaceAll('=?', '=\u2060?');

/** `patienceMs` is how long a member waits to hear of a refusal. The app gives up after 15 s. */
export function createMailer(
  { SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' }: Config,
  log: Logger,
  patienceMs = 10 * SECOND,
): Mailer {
  if (!SMTP_URL) return terminalMailer;
  const outbox = openOutbox(SMTP_URL, log, { patienceMs, lifeMs: limits.codeMinutes * MINUTE });
  const address = `no-reply@${new URL(PUBLIC_URL).hostname}`;
  return {
    sendCode: (email, code, name) =>
      outbox.send({
        from: MAIL_FROM ?? { name: asHeaderText(name ?? productName), address },
        to: { name: '', address: email },
        subject: `Your sign-in code is ${code}${name ? ` (${asHeaderText(name)})` : ''}`,
        text: `Enter ${code} in ${productName} to sign in${name ? ` to ${name}` : ''}. It works once, for ${limits.codeMinutes} minutes.\n\nIf you did not ask for it, ignore this email.\n`,
      }),
    close: outbox.close,
  };
}
