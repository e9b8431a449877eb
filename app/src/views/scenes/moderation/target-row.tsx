import { isolated, type QueueItem } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecide, type Decision } from '~/hooks/moderation';
import { space } from '~/lib/theme';
import { Badge } from '~/views/components/badge';
import { Button } from '~/views/components/button';
import { FullRow } from '~/views/components/full-row';
import { InlineMessage } from '~/views/components/inline-message';
import { Text } from '~/views/components/text';
import { ReportSummary } from './report-summary';
import { SuspendButton } from './suspend-button';

function TargetText({ item: { targetType, target } }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  if (targetType === 'comment') {
    return (
      <>
        <Text>{target.status === 'deleted' ? t('[deleted]') : target.body}</Text>
        <Text size="secondary" color="textMuted">
          {t('On “{{title}}”', { title: target.title })}
        </Text>
      </>
    );
  }
  return (
    <>
      <Text bold>{target.title}</Text>
      {!!target.body && <Text>{target.body}</Text>}
      <Text size="secondary" color="textMuted">
        {target.optionLabels.map(isolated).join(' · ')}
      </Text>
    </>
  );
}

export function TargetRow({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { run, busy, sending, problem } = useDecide(item);
  const { author, hiddenBy } = item.target;
  const handle = author?.handle ?? t('[deleted]');
  const labels = { hide: t('Hide'), unhide: t('Unhide'), dismiss: t('Dismiss') };
  const decisions: Decision[] = [hiddenBy === 'moderator' ? 'unhide' : 'hide'];
  if (item.reports.length > 0) decisions.push('dismiss');

  return (
    <FullRow role="article">
      <View style={styles.line}>
        <Text bold size="secondary" color="info">
          {item.targetType === 'topic'
            ? t('Topic by {{handle}}', { handle })
            : t('Comment by {{handle}}', { handle })}
        </Text>
        {author?.status === 'suspended' && <Badge tone="warning" label={t('Suspended')} />}
        {hiddenBy && (
          <Badge
            tone="warning"
            icon="eye-off-outline"
            label={hiddenBy === 'reports' ? t('Hidden pending review') : t('Hidden')}
          />
        )}
      </View>
      <TargetText item={item} />
      <ReportSummary reports={item.reports} />
      <View style={styles.line}>
        {decisions.map((decision) => (
          <Button
            key={decision}
            writes
            small
            kind={decision === 'hide' ? 'primary' : 'secondary'}
            label={labels[decision]}
            busy={sending === decision}
            disabled={busy && sending !== decision}
            onPress={() => run(decision)}
          />
        ))}
        {author?.role === 'member' && <SuspendButton user={author} />}
      </View>
      <InlineMessage message={problem} />
    </FullRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
