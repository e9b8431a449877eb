import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhase } from '~/hooks/topics/live';
import type { TopicOutline } from '~/hooks/topics';
import { useVote } from '~/hooks/voting';
import { useOnline } from '~/lib/connectivity';
import { space } from '~/lib/theme';
import { InlineMessage } from '../inline-message';
import { Skeleton } from '../skeleton';
import { Ballot } from './ballot';
import { Results } from './results';

interface Props {
  /** From `useTopic`. */
  topic: TopicOutline;
  /** Big option buttons. */
  large?: boolean;
  /** Stands between the results and their notice. */
  afterResults?: ReactNode;
}

function AwaitedResults({ topic }: { topic: TopicOutline }): ReactNode {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <InlineMessage tone="note" message={t('This topic has closed. Connect to see its results')} />
    );
  return (
    <View accessible role="progressbar" aria-label={t('Loading')} style={{ gap: space.sm }}>
      {topic.options.map(({ id }) => (
        <Skeleton key={id} height={52} />
      ))}
    </View>
  );
}

/**
 * A topic's ballot, and in its place the live results once they may be seen. Key it by topic.
 * Its screen calls `useLiveTopic`, which must go on while the topic is hidden.
 */
export function Poll({ topic, large, afterResults }: Props): ReactNode {
  const phase = usePhase(topic);
  const voting = useVote(topic);

  if (!topic.hasResults && phase === 'open')
    return <Ballot topic={topic} voting={voting} large={large} />;
  return (
    <>
      {voting.stage === 'refused' && <InlineMessage tone="note" message={voting.problem} />}
      {topic.hasResults ? (
        <Results topic={topic} phase={phase} takesFocus={voting.stage !== 'idle'}>
          {afterResults}
        </Results>
      ) : (
        <AwaitedResults topic={topic} />
      )}
    </>
  );
}
