import { randomInt } from 'node:crypto';
import { digest } from '~/lib/secrets';

export const randomCode = (): string => String(randomInt(1, 1_000_000)).padStart(6, '0');

/** What is stored of a code. It is good for that very address, and no other form of its mailbox. */
export interface HashedCode {
  emailDigest: string;
  codeDigest: string;
}

export function hashCode(email: string, code: string): HashedCode {
  return { emailDigest: digest(email), codeDigest: digest(`${email} ${code}`) };
}

/** A code's sending is refunded if the mail is refused, and its being unused once it is entered. */
export const receiptFor = (what: 'sent' | 'unused', { codeDigest }: HashedCode): string =>
  `${what} ${codeDigest}`;

export const unusedReceiptOf = (sentReceipt: string): string =>
  sentReceipt.replace(/^sent/, 'unused');
