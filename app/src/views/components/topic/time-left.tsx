import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsClosed } from '~/hooks/topic';
import { useClock } from '~/lib/clock';
import { timeLeftLabel, type Deadline } from '~/lib/topics/deadline';
import { Fact } from './fact';

export function TimeLeft({ topic }: { topic: Deadline }): ReactNode {
  const { t } = useTranslation();
  const closed = useIsClosed(topic);
  const label = useClock((now) => timeLeftLabel(t, topic, now));
  return <Fact icon={closed ? 'lock-closed-outline' : 'time-outline'}>{label}</Fact>;
}
