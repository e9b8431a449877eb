// Written from topics as they are presented to the viewer, so a file holds no more than a screen.
import { percentOf, type InputOf, type Topic, type User } from '@live-topic-voting/contract';
import type { Readable } from 'node:stream';
import type { Context } from '~/lib/context';
import { csvStream, localTimes, type CsvRow } from '~/lib/csv';
import { Refusal } from '~/lib/refusal';
import type { Viewer } from '../accounts/member';
import { listPastPulse } from '../pulse/past';
import { readTopic } from './read-topic';

const header = [
  ...['question', 'option', 'votes', 'percent', 'participants'],
  ...['status', 'opens', 'closes', 'time zone'],
];

/** A row for each option, and none while the results are hidden. */
function rowWriter(timeZone: string): (topic: Topic) => CsvRow[] {
  const local = localTimes(timeZone);
  return ({ title, options, participantCount, status, opensAt, closesAt }) =>
    options.flatMap(({ label, voteCount }) => {
      if (voteCount === null) return [];
      const counts = [voteCount, percentOf(voteCount, participantCount), participantCount];
      return [[title, label, ...counts, status, local(opensAt), local(closesAt), timeZone]];
    });
}

export async function topicResultsCsv(
  context: Context,
  viewer: Viewer,
  { id, timeZone }: InputOf<'GET /topics/:id/results.csv'>,
): Promise<Readable> {
  const rows = rowWriter(timeZone)(await readTopic(context, id, viewer));
  if (rows.length === 0) throw new Refusal('results_hidden');
  return csvStream(header, [rows]);
}

/** Read from the database a page at a time, as fast as the caller takes it. */
export function pulseResultsCsv(context: Context, moderator: User, timeZone: string): Readable {
  const rowsOf = rowWriter(timeZone);
  async function* pages(): AsyncGenerator<CsvRow[]> {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listPastPulse(context, moderator, cursor);
      yield items.flatMap(rowsOf);
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
  return csvStream(header, pages());
}
