import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TargetList } from '~/hooks/moderation';
import type { SceneProps } from '~/lib/nav/routes';
import { Column } from '~/views/components/column';
import { FullRow } from '~/views/components/full-row';
import { ListRow } from '~/views/components/list-row';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { Screen } from '~/views/components/screen';
import { Segments } from '~/views/components/segments';
import { useCramped } from '~/views/components/use-cramped';
import { SuspendedMembers } from './suspended';
import { Targets } from './targets';

export function ModerationScene({ navigation }: SceneProps<'Moderation'>): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<TargetList | 'suspended'>('queue');
  const cramped = useCramped();

  const pulseLinks = (
    <>
      <ListRow
        icon="add-circle-outline"
        label={t('New Pulse question')}
        onPress={() => navigation.navigate('PulseComposer')}
      />
      <ListRow
        icon="calendar-outline"
        label={t('Pulse schedule')}
        onPress={() => navigation.navigate('PulseSchedule')}
      />
    </>
  );
  // Held in place under large text, the links would leave the list half of the screen.
  const header = cramped && pulseLinks;

  return (
    <ModeratorsOnly>
      <Screen>
        <Column>
          {!cramped && pulseLinks}
          <FullRow>
            <Segments
              wraps
              label={t('Moderation')}
              choices={[
                { value: 'queue', label: t('Reports') },
                { value: 'hidden', label: t('Hidden') },
                { value: 'suspended', label: t('Suspended') },
              ]}
              value={list}
              onChange={setList}
            />
          </FullRow>
        </Column>
        {list === 'suspended' ? (
          <SuspendedMembers header={header} />
        ) : (
          <Targets key={list} list={list} header={header} />
        )}
      </Screen>
    </ModeratorsOnly>
  );
}
