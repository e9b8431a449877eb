import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '~/lib/clock';
import { Text } from './text';

export function TimeAgo({ at }: { at: string }): ReactNode {
  const { language } = useTranslation().i18n;
  // The clock reads whole seconds, so what has just happened could seem to be still to come.
  const label = useClock((now) =>
    moment(Math.min(Date.parse(at), now))
      .locale(language)
      .from(now),
  );
  return (
    <Text size="meta" color="textMuted">
      {label}
    </Text>
  );
}
