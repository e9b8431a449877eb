import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { changeKinds } from '../bus';
import { SECOND } from '../clock';
import type { Context } from '../context';
import { coalesceRuns } from '../coalesce-runs';
import { connectionTo } from './postgres';

const channel = 'live_topic_voting';
const heartbeatMs = 5 * SECOND;

/**
 * Sent in batches outside the writes, because NOTIFY inside a transaction serialises all commits.
 * Returns how to send at once what is pending.
 */
function announceChanges({ bus, db, log }: Context, self: string): () => Promise<void> {
  const pending = new Set<string>();
  const onError = (err: unknown): void => log.warn({ err }, 'Could not tell the other processes');

  async function sendPending(): Promise<void> {
    const payloads = [...pending];
    pending.clear();
    if (payloads.length === 0) return;
    await db.execute(sql`
      select set_config('synchronous_commit', 'off', true), pg_notify(${channel}, payload)
      from unnest(${sql.param(payloads)}::text[]) as payload`);
  }

  const sendSoon = coalesceRuns(sendPending, { waitMs: () => 25, onError });
  bus.on('published', (kind, id) => {
    pending.add(`${self} ${kind} ${id}`);
    sendSoon();
  });
  return () => sendPending().catch(onError);
}

/** Joins this process's bus to those of the others on the same PostgreSQL. Returns how to stop. */
export async function startRelay(context: Context, url: string): Promise<() => Promise<void>> {
  const { bus, log } = context;
  const self = randomUUID();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function listen(): Promise<void> {
    listener = new pg.Client({
      ...connectionTo(url),
      application_name: 'live-topic-voting listener',
      query_timeout: heartbeatMs,
    });
    listener.on('error', (err) => log.warn({ err }, 'The database listener was cut off'));
    listener.once('end', () => {
      retry = setTimeout(() => void listen(), SECOND / 2);
    });
    listener.on('notification', ({ payload = '' }) => {
      const [sender, named, id = ''] = payload.split(' ');
      const kind = changeKinds.find((known) => known === named);
      if (kind && sender !== self) bus.emit(kind, id);
    });
    try {
      await listener.connect();
      await listener.query(`listen ${channel}`);
      bus.emit('resync');
    } catch {
      void listener.end();
    }
  }

  const flush = announceChanges(context, self);
  await listen();
  // A listener only waits, so it would never learn that the network had lost its connection.
  const heartbeat = setInterval(() => {
    const checked = listener;
    checked.query(`listen ${channel}`).catch(() => checked.end());
  }, heartbeatMs);

  return async () => {
    clearInterval(heartbeat);
    clearTimeout(retry);
    await listener.removeAllListeners('end').end();
    // Another process may not have heard of the last sign-out or vote.
    await flush();
  };
}
