import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQueueCount } from '~/hooks/moderation';
import { useComingWeek } from '~/hooks/pulse-schedule/week';
import type { SceneProps } from '~/lib/nav/routes';
import { space } from '~/lib/theme';
import { Column } from '~/views/components/column';
import { FullRow } from '~/views/components/full-row';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { RunningLow } from '~/views/components/pulse/running-low';
import { Screen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { ActionButton } from '~/views/components/topic/action-button';
import { useCramped } from '~/views/components/use-cramped';
import { HiddenPosts } from './hidden';
import { Log } from './log';
import { Queue } from './queue';
import { SuspendedMembers } from './suspended';

const lists = { queue: Queue, hidden: HiddenPosts, suspended: SuspendedMembers, log: Log };

function PulseWarning(): ReactNode {
  return <RunningLow week={useComingWeek().week} style={styles.warning} />;
}

export function ModerationScene({ navigation }: SceneProps<'Moderation'>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<keyof typeof lists>('queue');
  const cramped = useCramped();
  const total = useQueueCount();
  const List = lists[shown];

  const links = (
    <FullRow style={styles.links}>
      <ActionButton
        icon="add-circle-outline"
        label={t('New Pulse question')}
        onPress={() => navigation.navigate('PulseComposer')}
      />
      <ActionButton
        icon="calendar-outline"
        label={t('Pulse schedule')}
        onPress={() => navigation.navigate('PulseSchedule')}
      />
      <ActionButton
        icon="settings-outline"
        label={t('Community')}
        onPress={() => navigation.navigate('Community')}
      />
    </FullRow>
  );

  return (
    <ModeratorsOnly>
      <Screen>
        <Column>
          {!cramped && links}
          <FullRow style={styles.tabs}>
            <Segments
              wraps
              label={t('Moderation')}
              choices={[
                {
                  value: 'queue',
                  label: total > 0 ? t('Queue ({{total, number}})', { total }) : t('Queue'),
                },
                { value: 'hidden', label: t('Hidden') },
                { value: 'suspended', label: t('Suspended') },
                { value: 'log', label: t('Log') },
              ]}
              value={shown}
              onChange={setShown}
            />
          </FullRow>
        </Column>
        {/* Held in place under large text, the links would leave the list half of the screen. */}
        <List
          header={
            <>
              {cramped && links}
              <PulseWarning />
            </>
          }
        />
      </Screen>
    </ModeratorsOnly>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 0,
  },
  warning: { borderRadius: 0, paddingHorizontal: space.lg },
  tabs: { paddingVertical: space.sm, paddingHorizontal: space.sm },
});
