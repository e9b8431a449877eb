import { isolated, type Topic } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMovePulse, useWithdrawPulse } from '~/hooks/pulse-schedule';
import { useClock } from '~/lib/clock';
import { dayAndTimeLabel } from '~/lib/calendar';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { confirm } from '~/views/components/confirm';
import { TimeFields } from '~/views/components/pulse/time-fields';
import { Text } from '~/views/components/text';
import { TopicBadges } from '~/views/components/topic/badges';

function TimeChange({ topic, onDone }: { topic: Topic; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(Date.parse(topic.opensAt));
  const { run, busy } = useMovePulse(topic.id, { onDone });
  return (
    <>
      <TimeFields time={time} onChange={setTime} />
      <View style={styles.buttons}>
        <Button small kind="secondary" label={t('Cancel')} onPress={onDone} style={styles.button} />
        <Button
          small
          writes
          label={t('Save time')}
          busy={busy}
          onPress={() => run(time)}
          style={styles.button}
        />
      </View>
    </>
  );
}

function Withdraw({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useWithdrawPulse(id);
  const ask = async (): Promise<void> => {
    const question = {
      title: t('Withdraw this question?'),
      message: t('It will be deleted before any member sees it.'),
      action: t('Withdraw'),
    };
    if (await confirm(question)) run();
  };
  return (
    <Button
      small
      writes
      kind="destructive"
      label={t('Withdraw')}
      busy={busy}
      onPress={() => void ask()}
      style={styles.button}
    />
  );
}

interface Props {
  topic: Topic;
  /** Whether its time is being changed. */
  moving: boolean;
  onMoving: (moving: boolean) => void;
  onReword: () => void;
}

export function ScheduledCard({ topic, moving, onMoving, onReword }: Props): ReactNode {
  const { t } = useTranslation();
  const when = useClock((now) => dayAndTimeLabel(t, topic.opensAt, now));
  return (
    <Card role="group" aria-label={topic.title}>
      <View style={styles.text}>
        <Text bold color="primaryText">
          {when}
        </Text>
        <Text size="title">{topic.title}</Text>
        <Text size="secondary" color="textMuted">
          {topic.options.map(({ label }) => isolated(label)).join(' · ')}
        </Text>
        <TopicBadges topic={topic} />
      </View>
      {moving ? (
        <TimeChange topic={topic} onDone={() => onMoving(false)} />
      ) : (
        <View style={styles.buttons}>
          <Button
            small
            kind="secondary"
            label={t('Reword')}
            onPress={onReword}
            style={styles.button}
          />
          <Button
            small
            kind="secondary"
            label={t('Change time')}
            onPress={() => onMoving(true)}
            style={styles.button}
          />
          <Withdraw id={topic.id} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
