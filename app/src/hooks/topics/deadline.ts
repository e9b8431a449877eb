import { statusAt, type Topic } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import moment from 'moment';

export type Deadline = Pick<Topic, 'status' | 'closesAt'>;

/**
 * Only counts that the server sent as closed are `final`. Past the deadline any other copy is
 * `awaiting` them, and may not name a winner or a tie.
 */
export type Phase = 'open' | 'awaiting' | 'final';

export function phaseOf({ status, closesAt }: Deadline, now: number): Phase {
  if (status === 'closed') return 'final';
  const byClock = statusAt({ hidden: false, closesAt: Date.parse(closesAt) }, now);
  return byClock === 'open' ? 'open' : 'awaiting';
}

export function isClosed(topic: Deadline, now: number): boolean {
  return phaseOf(topic, now) !== 'open';
}

/** Each unit counts up to two of the next, so that rounding down never hides half the time. */
const unitsUpTo = { m: 120, h: 48, d: 32 };

/** Rounded down, so that nobody counts on time that they do not have. */
export function timeLeftLabel(t: TFunction, topic: Deadline, now: number): string {
  if (isClosed(topic, now)) return t('Closed');
  const left = moment.duration(Date.parse(topic.closesAt) - now);
  if (left.asMinutes() < 1) return t('Less than a minute left');
  const unit =
    left.asMinutes() < unitsUpTo.m ? 'minutes' : left.asHours() < unitsUpTo.h ? 'hours' : 'days';
  const time = moment.duration(Math.floor(left.as(unit)), unit).humanize(unitsUpTo);
  return t('{{time}} left', { time });
}

export function closeTimeLabel(t: TFunction, topic: Deadline, now: number): string {
  const time = moment(topic.closesAt).format('lll');
  return isClosed(topic, now) ? t('Ended {{time}}', { time }) : t('Ends {{time}}', { time });
}
