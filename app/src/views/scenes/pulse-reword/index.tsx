import type { Topic } from '@live-topic-voting/contract';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pulseFormats } from '~/hooks/pulse-schedule';
import { draftOf, useRewordPulse, useScheduledQuestion } from '~/hooks/pulse-schedule/rewording';
import type { SceneProps } from '~/lib/nav/routes';
import { EmptyState } from '~/views/components/empty-state';
import { LoadState } from '~/views/components/load-state';
import { ModeratorsOnly } from '~/views/components/moderators-only';
import { Preview } from '~/views/components/pulse/preview';
import { ScrollScreen } from '~/views/components/screen';
import { DraftForm } from '~/views/components/topic-form/draft-form';
import { TopicCardsSkeleton } from '~/views/components/topic/card';
import { useDiscardQuestion } from '~/views/components/use-discard-question';

function Form({ topic, onLeave }: { topic: Topic; onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => draftOf(topic));
  const { run, busy, problem, reply } = useRewordPulse(topic.id, { entered: [draft] });
  const changed = JSON.stringify(draft) !== JSON.stringify(draftOf(topic));
  useDiscardQuestion(changed && !reply, t('Discard these changes?'));
  // In an effect, by when leaving no longer asks.
  useEffect(() => {
    if (reply) onLeave();
  }, [reply, onLeave]);

  return (
    <DraftForm
      draft={draft}
      onChange={(changes) => setDraft((last) => ({ ...last, ...changes }))}
      formats={pulseFormats}
      submitLabel={t('Save changes')}
      busy={busy}
      problem={problem}
      onSubmit={run}
    >
      {(valid) => <Preview topic={valid} />}
    </DraftForm>
  );
}

function Reword({ id, onLeave }: { id: string; onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const { query, topic } = useScheduledQuestion(id);
  if (topic) return <Form topic={topic} onLeave={onLeave} />;
  return (
    <ScrollScreen>
      {query.data && !query.hasNextPage ? (
        <EmptyState
          icon="calendar-outline"
          title={t('This question is no longer scheduled')}
          action={{ label: t('Pulse schedule'), onPress: onLeave }}
        />
      ) : (
        <LoadState query={query} skeleton={<TopicCardsSkeleton />} />
      )}
    </ScrollScreen>
  );
}

export function PulseRewordScene({ navigation, route }: SceneProps<'PulseReword'>): ReactNode {
  const leave = useCallback(() => navigation.popTo('PulseSchedule'), [navigation]);
  return (
    <ModeratorsOnly>
      <Reword key={route.params.id} id={route.params.id} onLeave={leave} />
    </ModeratorsOnly>
  );
}
