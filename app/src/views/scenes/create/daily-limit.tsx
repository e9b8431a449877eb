import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitedUntil } from '~/hooks/publishing';
import { dayAndTimeLabel } from '~/lib/calendar';
import { useClock } from '~/lib/clock';
import { Card } from '~/views/components/card';
import { InlineMessage } from '~/views/components/inline-message';

/** Draws nothing unless the member has published as many topics as a day allows. */
export function DailyLimit(): ReactNode {
  const { t } = useTranslation();
  const until = useLimitedUntil();
  // Rounded up, so that Publish works at the minute that is named.
  const when = useClock(
    (now) => until && dayAndTimeLabel(t, +moment(until).endOf('minute') + 1, now),
  );
  if (!when) return null;
  return (
    <Card>
      <InlineMessage
        tone="note"
        message={t(
          'You have reached the daily limit. Your draft is kept until you can publish again: {{when}}',
          { when },
        )}
      />
    </Card>
  );
}
