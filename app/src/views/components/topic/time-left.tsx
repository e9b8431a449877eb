import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeTimeLabel, isClosed, timeLeftLabel, type Deadline } from '~/hooks/topics/deadline';
import { useClock } from '~/lib/clock';
import { Fact } from './fact';

export function TimeLeft({ topic }: { topic: Deadline }): ReactNode {
  const { t } = useTranslation();
  const closed = useClock((now) => isClosed(topic, now));
  const label = useClock((now) => timeLeftLabel(t, topic, now));
  return <Fact icon={closed ? 'lock-closed-outline' : 'time-outline'}>{label}</Fact>;
}

/** The date and time at which voting ends, or ended. */
export function CloseTime({ topic }: { topic: Deadline }): ReactNode {
  const { t } = useTranslation();
  return <Fact icon="calendar-outline">{useClock((now) => closeTimeLabel(t, topic, now))}</Fact>;
}
