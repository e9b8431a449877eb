import { statusAt, type Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import moment from 'moment';

export type Deadline = Pick<Topic, 'status' | 'closesAt'>;

/** The clock decides too, since a cached copy can still say "open". */
export function isClosed({ status, closesAt }: Deadline, now: number): boolean {
  return (
    status === 'closed' ||
    statusAt({ hidden: false, closesAt: Date.parse(closesAt) }, now) === 'closed'
  );
}

/** moment would call 45 minutes "an hour" and 26 days "a month". */
const exactUnits = { m: 60, h: 24, d: 32 };

export function timeLeftLabel(t: TFunction, topic: Deadline, now: number): string {
  if (isClosed(topic, now)) return t('Closed');
  const left = moment.duration(Date.parse(topic.closesAt) - now);
  return t('{{time}} left', { time: left.humanize(exactUnits) });
}
