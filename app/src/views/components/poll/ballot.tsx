import { refusals } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TopicOutline } from '~/hooks/topic';
import type { Voting } from '~/hooks/vote';
import { openSignIn } from '~/lib/nav/sign-in-gate';
import { space } from '~/lib/theme';
import { setSelection, useSelection } from '~/store/selections';
import { useUser } from '~/store/session';
import { Button } from '../button';
import { InlineMessage } from '../inline-message';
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
  const [slip, setSlip] = useState<'over-limit' | 'nothing-chosen'>();
  const { id, type, maxChoices } = topic;
  const busy = stage === 'sending' || stage === 'checking';

  const choose = (optionId: string): void => {
    setSlip(undefined);
    if (type === 'single') setSelection(id, [optionId]);
    else if (chosen.includes(optionId))
      setSelection(
        id,
        chosen.filter((other) => other !== optionId),
      );
    else if (chosen.length < maxChoices) setSelection(id, [...chosen, optionId]);
    else setSlip('over-limit');
  };

  const vote = (): void => {
    if (!user) openSignIn();
    else if (chosen.length === 0) setSlip('nothing-chosen');
    else cast(chosen);
  };

  const slips = {
    'over-limit': t('You can choose up to {{max}}. Untick one to pick another', {
      max: maxChoices,
    }),
    'nothing-chosen': t('Choose an option first'),
  };
  const labels: Partial<Record<Voting['stage'], string>> = {
    checking: t('Checking your vote…'),
    unsent: t('Retry vote'),
    unknown: t('Retry vote'),
  };

  return (
    <View style={styles.ballot}>
      <View style={styles.top}>
        <Text bold size="secondary" tabular aria-live="polite">
          {type === 'single'
            ? t('Choose one')
            : t('{{chosen}} of {{max}} chosen', { chosen: chosen.length, max: maxChoices })}
        </Text>
        <LiveStatus />
      </View>
      <BallotOptions
        topic={topic}
        chosen={chosen}
        onChoose={choose}
        disabled={busy}
        large={large}
      />
      <InlineMessage tone="note" message={slip && slips[slip]} />
      <Text size="secondary" color="textMuted" center>
        {t('Votes are final. Results show once you vote.')}
      </Text>
      <Button writes label={labels[stage] ?? t('Vote')} busy={busy} onPress={vote} />
      <InlineMessage
        message={problem ?? (user?.status === 'suspended' ? t(refusals.suspended.message) : null)}
      />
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
