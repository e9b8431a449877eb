import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchedule } from '~/hooks/pulse-schedule';
import { useClock } from '~/lib/clock';
import { itemsOf } from '~/lib/http/paging';
import type { SceneProps } from '~/lib/nav/routes';
import { daysFrom, morningOf, startOfDay } from '~/lib/calendar';
import { space } from '~/lib/theme';
import { setDraftTime } from '~/store/pulse-draft';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { PagedList } from '~/views/components/paged-list';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { Screen } from '~/views/components/screen';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { ScheduledCard } from './scheduled-card';
import { Week } from './week';

function Schedule({ onCompose }: { onCompose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [, ...week] = daysFrom(useClock(startOfDay), 9);
  const afterWeek = week.pop() ?? 0;
  const { query, complete } = useSchedule(afterWeek);
  const [movingId, setMovingId] = useState<string>();

  const composeFor = (day: number): void => {
    setDraftTime(morningOf(day));
    onCompose();
  };

  return (
    <Screen>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        extraData={movingId}
        header={
          <View style={{ gap: space.sm }}>
            {complete && <Week days={week} questions={itemsOf(query.data)} onPress={composeFor} />}
            <Button icon="add" label={t('New Pulse question')} onPress={onCompose} />
          </View>
        }
        renderRow={(topic) => (
          <ScheduledCard
            key={topic.id}
            topic={topic}
            moving={topic.id === movingId}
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
      <Schedule onCompose={() => navigation.navigate('PulseComposer')} />
    </ModeratorsOnly>
  );
}
