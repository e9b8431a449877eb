import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Community } from '../community';

export const votesPerSecond = 50;

export interface Turnout {
  votes: number;
  refused: number;
  p99Ms: number;
}

export interface Voters {
  /** Votes steadily for as long as `work` takes. */
  voteDuring: (work: () => Promise<unknown>) => Promise<Turnout>;
  stop: () => void;
}

export async function startVoters(url: string, community: Community): Promise<Voters> {
  const child = fork(join(import.meta.dirname, 'voters-process.ts'));
  const ended = new AbortController();
  child.once('exit', () => ended.abort(new Error('The voters’ process ended')));
  const ask = async (message: object | string): Promise<unknown> => {
    child.send(message);
    return (await once(child, 'message', { signal: ended.signal }))[0];
  };

  await ask({ url, community });
  return {
    async voteDuring(work) {
      child.send('start');
      await work();
      return (await ask('stop')) as Turnout;
    },
    stop: () => void child.kill(),
  };
}
