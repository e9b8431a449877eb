import type { NearbyComment, QueueItem } from '@live-topic-voting/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { TargetText } from '~/views/components/moderation/target-text';
import { Text } from '~/views/components/text';

function Nearby({ comments, label }: { comments: NearbyComment[]; label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (comments.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={styles.nearby}>
      {comments.map(({ id, authorHandle, body }) => (
        <View key={id}>
          {authorHandle !== null && (
            <Text size="meta" bold color="textMuted">
              {authorHandle}
            </Text>
          )}
          <Text size="secondary" color="textMuted">
            {body ?? t('[deleted]')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The target's text. A comment follows the one before it, and one tap brings the rest around it. */
export function InThread({ item: { target, thread } }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const before = whole ? thread.before : thread.before.slice(-1);
  const hasMore = thread.before.length > 1 || thread.after.length > 0;
  return (
    <>
      <Nearby comments={before} label={t('Earlier in the thread')} />
      <TargetText target={target} />
      {whole && <Nearby comments={thread.after} label={t('Later in the thread')} />}
      {hasMore && (
        <Button
          small
          kind="plain"
          icon={whole ? 'chevron-up' : 'chevron-down'}
          label={whole ? t('Less of the thread') : t('More of the thread')}
          onPress={() => setWhole(!whole)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  nearby: {
    gap: space.sm,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderStartColor: colors.divider,
  },
  toggle: { alignSelf: 'flex-start', marginVertical: -space.sm, paddingHorizontal: 0 },
}));
