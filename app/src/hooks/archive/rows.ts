import type { ListedTopic } from '@live-topic-voting/contract';
import moment from 'moment';
import type { ArchiveView } from './view';
import { listedAt } from './listing';

export type ArchiveRow =
  | { kind: 'day'; key: string; startsAt: number }
  | { kind: 'topic'; key: string; topic: ListedTopic };

/** A view's topics, each once, under a row for each day on the device's calendar. */
export function rowsByDay(topics: ListedTopic[], view: ArchiveView): ArchiveRow[] {
  const rows = new Map<string, ArchiveRow>();
  const add = (row: ArchiveRow): void => {
    if (!rows.has(row.key)) rows.set(row.key, row);
  };
  for (const topic of topics) {
    // A hidden topic has no date, and stays with the day before it in the list.
    if (topic.status !== 'hidden') {
      const time = listedAt(topic, view);
      if (time === null || rows.has(topic.id)) continue;
      const startsAt = moment(time).startOf('day').valueOf();
      add({ kind: 'day', key: String(startsAt), startsAt });
    }
    add({ kind: 'topic', key: topic.id, topic });
  }
  return [...rows.values()];
}
