import { createTransport, type SendMailOptions } from 'nodemailer';
import pLimit from 'p-limit';
import { SECOND } from '../clock';
import { isLoopback } from '../config';
import { kindOfFailure } from './smtp-failure';

const defaultConnections = 30;
/** How long the pool stays narrow after the server has said that it is busy. */
const cautionMs = 10 * SECOND;

interface SmtpPool {
  /** One attempt, when a connection is free. Rejects if that is not until after `deadline`. */
  send: (mail: SendMailOptions, deadline: number) => Promise<void>;
  close: () => void;
}

function requiresTls({ hostname, searchParams }: URL): boolean {
  const waived =
    searchParams.get('requireTLS') === 'false' || searchParams.get('ignoreTLS') === 'true';
  return !waived && !isLoopback(hostname);
}

/** Uses as many connections as the server turns out to allow. */
export function openSmtpPool(url: string): SmtpPool {
  const parsed = new URL(url);
  const maxConnections =
    Math.max(0, parseInt(parsed.searchParams.get('maxConnections') ?? '')) || defaultConnections;
  const transport = createTransport({
    url,
    pool: true,
    maxConnections,
    // The caller retries, and this pool must hear of each dropped connection.
    maxRequeues: 0,
    requireTLS: requiresTls(parsed),
    connectionTimeout: 15 * SECOND,
    greetingTimeout: 30 * SECOND,
    socketTimeout: 60 * SECOND,
    idleTimeout: 30 * SECOND,
  });
  const sending = pLimit(maxConnections);
  let cautiousUntil = 0;

  async function attempt(mail: SendMailOptions, deadline: number): Promise<void> {
    if (performance.now() > deadline) throw new Error('The mail expired in the queue');
    try {
      await transport.sendMail(mail);
      if (performance.now() > cautiousUntil && sending.concurrency < maxConnections)
        sending.concurrency += 1;
    } catch (error) {
      if (kindOfFailure(error as Error) === 'busy') {
        sending.concurrency = Math.max(1, Math.min(sending.concurrency, sending.activeCount - 1));
        cautiousUntil = performance.now() + cautionMs;
      }
      throw error;
    }
  }

  return {
    send: (mail, deadline) => sending(attempt, mail, deadline),
    close: () => transport.close({ force: true }),
  };
}
