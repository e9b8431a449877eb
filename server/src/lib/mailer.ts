import { createTransport } from 'nodemailer';
import { SECOND } from './clock';
import type { Config } from './config';

export interface Mailer {
  sendCode: (email: string, code: string, validMinutes: number) => Promise<void>;
}

const terminalMailer: Mailer = {
  sendCode: (email, code) => {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
    return Promise.resolve();
  },
};

export function createMailer({
  SMTP_URL,
  MAIL_FROM,
  PUBLIC_URL = 'http://localhost',
}: Config): Mailer {
  if (!SMTP_URL) return terminalMailer;
  // The defaults are minutes, and the app gives up after 15 s.
  const patience = 10 * SECOND;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: patience,
    greetingTimeout: patience,
    socketTimeout: patience,
  });
  const from = MAIL_FROM ?? `Live Topic Voting <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    sendCode: async (email, code, validMinutes) => {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `Your sign-in code is ${code}`,
        text: `Enter ${code} in Live Topic Voting to sign in. It works once, for ${validMinutes} minutes.\n\nIf you did not ask for it, ignore this email.\n`,
      });
    },
  };
}
