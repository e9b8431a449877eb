import { limits } from '@live-topic-voting/contract';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SendMailOptions } from 'nodemailer';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { describeFailure, kindOfFailure } from './smtp-failure';
import { openSmtpPool } from './smtp-pool';

/** `accepted` mail has been sent, or is still being tried. `refused` mail never will be. */
export type MailOutcome = 'accepted' | 'refused';

interface Outbox {
  send: (mail: SendMailOptions) => Promise<MailOutcome>;
  /** Gives what is still queued a few seconds to leave. */
  close: () => Promise<void>;
}

const backoff = { retries: Infinity, minTimeout: 100, maxTimeout: 30 * SECOND, randomize: true };
/** Enough to ride out a restart of the mail server, and few enough to tell the member in time. */
const attemptsWhileUnreachable = 5;
const closingGraceMs = 5 * SECOND;

const after = <Value>(ms: number, value: Value): Promise<Value> => sleep(ms, value, { ref: false });

/**
 * A sender waits up to `patienceMs` for a refusal, and the mail is tried for up to `lifeMs`. The
 * queue is in memory, because sign-in codes are stored only as hashes.
 */
export function openOutbox(
  url: string,
  log: Logger,
  { patienceMs, lifeMs }: { patienceMs: number; lifeMs: number },
): Outbox {
  const pool = openSmtpPool(url);
  const queued = new Set<Promise<MailOutcome>>();
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);

  async function deliver(mail: SendMailOptions): Promise<MailOutcome> {
    const began = performance.now();
    try {
      await pRetry(() => pool.send(mail, began + lifeMs), {
        ...backoff,
        maxRetryTime: lifeMs,
        signal: closing.signal,
        shouldRetry: ({ error, attemptNumber }) => {
          const kind = kindOfFailure(error);
          if (kind === 'refused') return false;
          if (attemptNumber === 1) log.warn(describeFailure(error), 'A mail will be tried again');
          const senderWaits = performance.now() < began + patienceMs;
          return !(
            kind === 'unreachable' &&
            senderWaits &&
            attemptNumber >= attemptsWhileUnreachable
          );
        },
      });
      return 'accepted';
    } catch (error) {
      if (!closing.signal.aborted)
        log.error(describeFailure(error as Error), 'A mail was not sent');
      return 'refused';
    }
  }

  return {
    send: (mail) => {
      if (queued.size >= limits.mailsWaiting) {
        log.error('The mail queue is full. The SMTP server is not keeping up');
        return Promise.resolve('refused');
      }
      const delivery = deliver(mail).finally(() => queued.delete(delivery));
      queued.add(delivery);
      return Promise.race([delivery, after<MailOutcome>(patienceMs, 'accepted')]);
    },
    close: async () => {
      await Promise.race([Promise.all(queued), after(closingGraceMs, undefined)]);
      if (queued.size > 0) log.warn({ mails: queued.size }, 'Stopping with mail still unsent');
      closing.abort();
      pool.close();
    },
  };
}
