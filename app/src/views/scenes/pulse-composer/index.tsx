import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dropAbandonedTime, pulseFormats, pulsePublisher } from '~/hooks/pulse-schedule';
import { serverNow, useClock } from '~/lib/clock';
import type { SceneProps } from '~/lib/nav/routes';
import { daysFrom, morningOf } from '~/lib/calendar';
import { setDraftTime, usePulseDraftTime } from '~/store/pulse-draft';
import { Card } from '~/views/components/card';
import { Field } from '~/views/components/field';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { Preview } from '~/views/components/pulse/preview';
import { TimeFields } from '~/views/components/pulse/time-fields';
import { Segments } from '~/views/components/segments';
import { TopicForm } from '~/views/components/topic-form';

function When({ pulseAt }: { pulseAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const choose = (when: 'now' | 'later'): void => {
    const [, tomorrow = 0] = daysFrom(serverNow(), 2);
    setDraftTime(when === 'now' ? null : (pulseAt ?? morningOf(tomorrow)));
  };
  return (
    <Card>
      <Field label={t('Goes out')}>
        <Segments
          role="radio"
          label={t('Goes out')}
          choices={[
            { value: 'now', label: t('Now') },
            { value: 'later', label: t('Later') },
          ]}
          value={pulseAt === null ? 'now' : 'later'}
          onChange={choose}
        />
      </Field>
      {pulseAt !== null && <TimeFields time={pulseAt} onChange={setDraftTime} />}
    </Card>
  );
}

export function PulseComposerScene({ navigation }: SceneProps<'PulseComposer'>): ReactNode {
  const { t } = useTranslation();
  const pulseAt = usePulseDraftTime((draft) => draft.pulseAt);
  const isLater = useClock((now) => pulseAt !== null && pulseAt > now);
  useEffect(() => dropAbandonedTime, []);

  return (
    <ModeratorsOnly>
      <TopicForm
        publisher={pulsePublisher}
        formats={pulseFormats}
        onPublished={() => navigation.popTo('PulseSchedule')}
        submitLabel={isLater ? t('Schedule') : undefined}
      >
        {(topic) => (
          <>
            <When pulseAt={pulseAt} />
            <Preview topic={topic} />
          </>
        )}
      </TopicForm>
    </ModeratorsOnly>
  );
}
