import type { Usage } from '@live-topic-voting/contract';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsage } from '~/hooks/moderation';
import { timeLabel } from '~/lib/calendar';
import { Card } from '~/views/components/card';
import { FullRow } from '~/views/components/full-row';
import { ListRow } from '~/views/components/list-row';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { ScrollScreen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { DailyChart } from './daily-chart';

function EveryDay({ days }: Pick<Usage, 'days'>): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Card flush>
      <ListRow
        label={t('Every day’s figures')}
        unfolded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded &&
        [...days].reverse().map(({ date, ...figures }) => (
          <FullRow key={date} accessible style={{ gap: 0 }}>
            <Text bold size="secondary">
              {moment(date).format(t('ddd, MMM D'))}
            </Text>
            <Text size="secondary" color="textMuted" tabular>
              {t(
                'Voters {{voters, number}} · Topics {{topics, number}} · Comments {{comments, number}}',
                figures,
              )}
            </Text>
          </FullRow>
        ))}
    </Card>
  );
}

function Figures(): ReactNode {
  const { t } = useTranslation();
  const query = useUsage();
  if (!query.data) {
    const cards = [90, 200, 200].map((height, place) => <Skeleton key={place} height={height} />);
    return <LoadState query={query} skeleton={cards} />;
  }
  const { members, days, countedAt } = query.data;
  return (
    <>
      <Card style={{ gap: 0 }}>
        <Text heading size="display" tabular>
          {t('{{count, number}} members', { count: members })}
        </Text>
        <Text size="secondary" color="textMuted">
          {t('Counted at {{time}}', { time: timeLabel(countedAt) })}
        </Text>
      </Card>
      <DailyChart days={days} figure="voters" title={t('Voters each day')} color="orange" />
      <DailyChart days={days} figure="topics" title={t('New topics each day')} color="blue" />
      <DailyChart days={days} figure="comments" title={t('Comments each day')} color="teal" />
      <EveryDay days={days} />
    </>
  );
}

export function UsageScene(): ReactNode {
  return (
    <ModeratorsOnly>
      <ScrollScreen>
        <Figures />
      </ScrollScreen>
    </ModeratorsOnly>
  );
}
