import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { pageOf, readReply, unreadableIn } from '../src';

const reply = z.object({ kind: z.literal('known'), n: z.int() });
const thread = reply.extend({ replies: z.array(reply), options: z.array(z.string()) });
const page = pageOf(thread);
const kinds = fc.constantFrom('known', 'newer');

test('each item that cannot be read is left out and counted, and the rest keep their order', () => {
  const replies = fc.array(fc.record({ kind: kinds, n: fc.nat() }), { maxLength: 12 });
  const threads = fc.array(fc.record({ kind: kinds, n: fc.nat(), replies }), { maxLength: 12 });
  fc.assert(
    fc.property(threads, (generated) => {
      const items = generated.map((item) => ({ ...item, options: ['Tea'] }));
      const isKnown = ({ kind }) => kind === 'known';
      const read = readReply(page, structuredClone({ items, nextCursor: 'next' }))!;
      expect(read.items).toEqual(
        items.filter(isKnown).map((item) => ({ ...item, replies: item.replies.filter(isKnown) })),
      );
      const all = items.flatMap((item) => [item, ...item.replies]);
      expect(unreadableIn(read)).toBe(all.filter((item) => !isKnown(item)).length);
    }),
    { seed: 12, numRuns: 200 },
  );
});

test('an option that cannot be read costs its whole item, never just itself', () => {
  const item = { kind: 'known', n: 1, replies: [], options: ['Tea', 7] };
  expect(readReply(page, { items: [item], nextCursor: null })?.items).toEqual([]);
  expect(readReply(thread, item)).toBeUndefined();
});

test.each([null, 'a page of HTML', { items: 3 }, { topic: 1 }])('%j is no page', (json) => {
  expect(readReply(page, json)).toBeUndefined();
});
