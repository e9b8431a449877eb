import fc from 'fast-check';
import { wholeSegment } from '~/hooks/archive/view';
import { withTopic } from '~/hooks/archive/listing';
import { rowsByDay } from '~/hooks/archive/rows';
import { validTopic } from './support/stored-topics';

const view = wholeSegment('saved');
const start = Date.parse('2027-01-01T00:00:00Z');
const savedAtHour = (hour: number) =>
  validTopic(hour, { saved: true, savedAt: new Date(start + hour * 3_600_000).toISOString() });

const listed = (list) =>
  rowsByDay(
    list.pages.flatMap(({ items }) => items),
    view,
  ).flatMap((row) => (row.kind === 'topic' ? [row.topic.id] : []));

test('a save lands where the server lists it, or waits for the page that will bring it', () => {
  const hours = fc.uniqueArray(fc.nat(200), { minLength: 2, maxLength: 30 });
  fc.assert(
    fc.property(hours, fc.integer({ min: 1, max: 8 }), ([added, ...held], loaded) => {
      const newestFirst = (all: number[]) => [...all].sort((a, b) => b - a).map(savedAtHour);
      const before = newestFirst(held);
      const pages = Array.from({ length: Math.ceil(before.length / 4) }, (_, page) => ({
        items: before.slice(page * 4, page * 4 + 4),
        nextCursor: page * 4 + 4 < before.length ? 'more' : null,
      }));
      const placed = withTopic(
        { pages: pages.slice(0, loaded), pageParams: [] },
        view,
        savedAtHour(added),
        start,
      );

      const onServer = newestFirst([added, ...held]).map(({ id }) => id);
      const last = pages.slice(0, loaded).at(-1);
      const end = last.nextCursor ? onServer.indexOf(last.items.at(-1).id) + 1 : undefined;
      expect(listed(placed)).toEqual(onServer.slice(0, end));
    }),
    { seed: 5 },
  );
});

test('rows skip what was unsaved, repeat nothing, and keep a hidden topic in its place', () => {
  const [late, early] = [savedAtHour(100), savedAtHour(1)];
  const hidden = { id: 'hidden', status: 'hidden' } as const;
  const rows = rowsByDay([late, hidden, validTopic(50), early, late], view);
  expect(rows.map((row) => (row.kind === 'day' ? 'day' : row.topic.id))).toEqual([
    'day',
    late.id,
    'hidden',
    'day',
    early.id,
  ]);
});
