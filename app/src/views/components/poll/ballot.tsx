import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TopicOutline } from '~/hooks/topics';
import { questionTypes } from '~/hooks/topics/question-types';
import type { Voting } from '~/hooks/voting';
import { space } from '~/lib/theme';
import { setSelection, useSelection } from '~/store/selections';
import { useUser } from '~/store/credentials';
import { Button } from '../button';
import { InlineMessage } from '../inline-message';
import { SuspensionNotice } from '../suspension-notice';
import { Text } from '../text';
import { BallotOptions } from './ballot-options';
import { LiveStatus } from './live-status';
import { LiveTotals } from './totals';

interface Props {
  topic: TopicOutline;
  voting: Voting;
  large?: boolean;
}

export function Ballot({ topic, voting: { cast, stage, problem }, large }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const chosen = useSelection(topic.id);
  const [blockedId, setBlockedId] = useState<string>();
  const [triedEmpty, setTriedEmpty] = useState(false);
  const { id, maxChoices: max } = topic;
  const { prompt, afterTap } = questionTypes[topic.type];
  const busy = stage === 'sending' || stage === 'checking';

  const choose = (optionId: string): void => {
    const next = afterTap(chosen, optionId);
    setTriedEmpty(false);
    setBlockedId(next.length > max ? optionId : undefined);
    if (next.length <= max) setSelection(id, next);
  };

  const vote = (): void => (chosen.length > 0 ? cast(chosen) : setTriedEmpty(true));

  const labels: Partial<Record<Voting['stage'], string>> = {
    checking: t('Checking your vote…'),
    unsent: t('Retry vote'),
    unknown: t('Retry vote'),
  };

  return (
    <View style={styles.ballot}>
      <SuspensionNotice />
      <View style={styles.top}>
        <Text bold size="secondary" tabular aria-live="polite">
          {prompt(t, { chosen: chosen.length, max })}
        </Text>
        <LiveStatus topicId={id} />
      </View>
      <BallotOptions
        topic={topic}
        chosen={chosen}
        onChoose={choose}
        blockedId={blockedId}
        disabled={busy}
        large={large}
      />
      <InlineMessage tone="note" message={triedEmpty ? t('Choose an option first') : null} />
      <Text size="secondary" color="textMuted" center>
        {t('Votes are final. Results show once you vote.')}
      </Text>
      <Button
        writes
        label={labels[stage] ?? (user ? t('Vote') : t('Sign in and vote'))}
        busy={busy}
        onPress={vote}
      />
      <InlineMessage message={problem} />
      <LiveTotals topicId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  ballot: { gap: space.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
