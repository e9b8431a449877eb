import { limits } from '@live-topic-voting/contract';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '~/lib/clock';
import { RefusedCall, type ApiClient } from '../../client/api-client';
import { pipeline, type PipelinedCall } from '../../client/pipeline';
import type { School } from '../school';
import { exportedComments } from './stored-history';

export const spellMs = 10 * SECOND;

export interface Stage {
  url: string;
  /** Has a long history, and casts none of the timed votes. */
  veteran: ApiClient;
  school: School;
}

export interface Disturbance {
  title: string;
  /** Resolves to how its own callers fared, and throws if they were not answered as they should be. */
  run: (stage: Stage) => Promise<string>;
}

type Answer = number | 'ok';

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

async function answerTo(call: Promise<unknown>): Promise<Answer> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof RefusedCall) return error.status;
    throw error;
  }
}

/** Repeats a round of calls for one spell, and checks that they got exactly the expected answers. */
async function repeat(
  expected: Answer[],
  round: () => Promise<Answer>[] | Promise<Answer[]>,
): Promise<string> {
  const counts = new Map<Answer, number>();
  for (const end = performance.now() + spellMs; performance.now() < end;) {
    const calls = round();
    for (const answer of await (Array.isArray(calls) ? Promise.all(calls) : calls))
      counts.set(answer, (counts.get(answer) ?? 0) + 1);
  }
  const summary = [...counts].map(([answer, count]) => `${count} × ${answer}`).join(', ');
  assert.deepEqual(new Set(counts.keys()), new Set(expected), `Answered ${summary}`);
  return summary;
}

/** On a connection of its own, and without unpacking the reply, as the server's cost is the point. */
async function download(url: URL): Promise<void> {
  const request = get(url, {
    agent: false,
    headers: { 'accept-encoding': 'gzip, br' },
    signal: AbortSignal.timeout(3 * spellMs),
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  assert.equal(response.statusCode, 200);
  await finished(response.resume());
}

export const disturbances: Record<string, Disturbance> = {
  'sign-ups': {
    title: '2,000 sign-ups in a minute from one address, with slow mail',
    async run({ url, school }) {
      const { accounts, failures, elapsedMs } = await school.enrol(url);
      assert.equal(failures.length, 0, `${failures.length} have no account: ${failures[0]}`);
      return `${accounts} accounts in ${Math.round(elapsedMs / SECOND)} s`;
    },
  },
  visits: {
    title: '400 first visits in 10 s',
    async run({ url }) {
      const page = await (await fetch(`${url}/app/`)).text();
      const paths = ['/app/', ...(page.match(/\/app\/_expo\/[^"]+/g) ?? [])];
      assert.ok(paths.length > 1, 'The page names no script');
      const visits = times(400, async (visitor) => {
        await sleep((visitor * spellMs) / 400);
        for (const path of paths) await download(new URL(path, url));
      });
      return `${(await Promise.all(visits)).length} served`;
    },
  },
  marks: {
    title: 'Addresses of 32,000 marks, in turn',
    run({ veteran }) {
      const email = `a${'\u0316\u0301'.repeat(16_000)}`;
      return repeat([422], () => [answerTo(veteran.call('POST /auth/code', { email }))]);
    },
  },
  mutes: {
    title: 'A feed with 100 mutes, over five stored descriptions of marks',
    async run({ veteran }) {
      for (let mute = 0; mute < limits.mutes; mute += 1)
        await veteran.call('POST /mutes', { kind: 'keyword', value: `word${mute}` });
      return repeat(['ok'], () => [answerTo(veteran.call('GET /topics', { view: 'new' }))]);
    },
  },
  options: {
    title: 'Topics of 30,000 bad options, in turn',
    run({ veteran }) {
      const draft = { options: times(30_000, () => 0) } as never;
      return repeat([422], () => [answerTo(veteran.call('POST /topics', draft))]);
    },
  },
  pipelining: {
    title: '20,000 pipelined reads on one connection',
    run({ url }) {
      const reads = times(20_000, (): PipelinedCall => ({ name: 'GET /topics', input: {} }));
      return repeat([200, 429], () => pipeline(url, reads));
    },
  },
  exports: {
    title: '30 exports at once by one member',
    run({ veteran }) {
      const exportWhole = async (): Promise<void> => {
        const { comments } = await veteran.call('GET /me/export', {});
        assert.equal((comments as unknown[]).length, exportedComments);
      };
      return repeat(['ok', 429], () => times(30, () => answerTo(exportWhole())));
    },
  },
  writes: {
    title: '200 writes at once by one member',
    async run({ veteran }) {
      const [topic] = (await veteran.call('GET /topics', {})).items;
      const save = (): Promise<unknown> =>
        veteran.call('POST /saves', { topicId: topic?.id ?? '' });
      return repeat(['ok', 429], () => times(200, () => answerTo(save())));
    },
  },
};
