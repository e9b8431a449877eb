import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComingWeek } from '~/hooks/pulse-schedule/week';
import type { SceneProps } from '~/lib/nav/routes';
import { morningOf } from '~/lib/calendar';
import { space } from '~/lib/theme';
import { setDraftTime } from '~/store/pulse-draft';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { ListRow } from '~/views/components/list-row';
import { PagedList } from '~/views/components/paged-list';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { RunningLow } from '~/views/components/pulse/running-low';
import { Screen } from '~/views/components/screen';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { ScheduledCard } from './scheduled-card';
import { Week } from './week';

function Schedule({ navigation }: Pick<SceneProps<'PulseSchedule'>, 'navigation'>): ReactNode {
  const { t } = useTranslation();
  const { query, week } = useComingWeek();
  const [movingId, setMovingId] = useState<string>();

  const compose = (): void => navigation.navigate('PulseComposer');
  const composeFor = (day: number): void => {
    setDraftTime(morningOf(day));
    compose();
  };

  return (
    <Screen>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        extraData={movingId}
        header={
          <View style={{ gap: space.sm }}>
            <RunningLow week={week} />
            {week && <Week days={week} onPress={composeFor} />}
            <Button icon="add" label={t('New Pulse question')} onPress={compose} />
            <Card flush>
              <ListRow
                icon="grid-outline"
                label={t('Import from a spreadsheet')}
                onPress={() => navigation.navigate('PulseImport')}
              />
              <ListRow
                icon="bar-chart-outline"
                label={t('Past questions')}
                onPress={() => navigation.navigate('PulsePast')}
              />
            </Card>
          </View>
        }
        renderRow={(topic) => (
          <ScheduledCard
            key={topic.id}
            topic={topic}
            moving={topic.id === movingId}
            onReword={() => navigation.navigate('PulseReword', { id: topic.id })}
            onMoving={(moving) => setMovingId(moving ? topic.id : undefined)}
          />
        )}
        skeleton={<TopicCardsSkeleton />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('Nothing is scheduled')}
            hint={t('Tap a day to write its question.')}
          />
        }
      />
    </Screen>
  );
}

export function PulseScheduleScene({ navigation }: SceneProps<'PulseSchedule'>): ReactNode {
  return (
    <ModeratorsOnly>
      <Schedule navigation={navigation} />
    </ModeratorsOnly>
  );
}
