import type { ArchiveSegment, ListedTopic } from '@live-topic-voting/contract';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToggleSaved, useUnsaveHidden } from '~/hooks/archive/saving';
import { space, touchTarget } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Text } from '~/views/components/text';
import { TopicCard } from '~/views/components/topic/card';
import { Bookmark } from '~/views/components/topic/save-button';
import { NewOutcomeMark } from './new-outcome-mark';
import { SwipeToUnsave } from './swipe-to-unsave';

function UnavailableCard({ onUnsave }: { onUnsave?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card flush style={styles.unavailable}>
      <Icon name="eye-off-outline" color="textMuted" />
      <Text color="textMuted" style={styles.words}>
        {t('Topic unavailable')}
      </Text>
      {onUnsave && <Bookmark saved onPress={onUnsave} />}
    </Card>
  );
}

interface Props {
  topic: ListedTopic;
  segment: ArchiveSegment;
}

export const TopicRow = memo(function TopicRow({ topic, segment }: Props): ReactNode {
  const swiping = useRef(false);
  const noteSwiping = useCallback((now: boolean) => void (swiping.current = now), []);
  // A browser ends a swipe by mouse with a click.
  const mayOpen = (): boolean => !swiping.current;

  const toggleSaved = useToggleSaved();
  const unsaveHidden = useUnsaveHidden(topic.id);
  const inSaved = segment === 'saved';
  const unsave = (): void => (topic.status === 'hidden' ? unsaveHidden.run() : toggleSaved(topic));
  const card =
    topic.status === 'hidden' ? (
      <UnavailableCard onUnsave={inSaved ? unsave : undefined} />
    ) : (
      <TopicCard
        topic={topic}
        onOpen={mayOpen}
        finalMark={topic.myOptionIds && <NewOutcomeMark topic={topic} />}
      />
    );

  return (
    <View style={styles.row}>
      {inSaved ? (
        <SwipeToUnsave topicId={topic.id} onUnsave={unsave} onSwiping={noteSwiping}>
          {card}
        </SwipeToUnsave>
      ) : (
        card
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  unavailable: {
    minHeight: touchTarget + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  words: { flex: 1 },
});
