import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { CommentView } from '~/hooks/comments/reading';
import type { TopicOutline } from '~/hooks/topics';
import { space, touchTarget } from '~/lib/theme';
import { FullRow } from '~/views/components/full-row';
import { Icon } from '~/views/components/icon';
import { InlineMessage } from '~/views/components/inline-message';
import { Segments } from '~/views/components/segments';
import { Text } from '~/views/components/text';

/** Back to the topic if that is where the reader came from, and otherwise on to it. */
function useOpenTopic(id: string): () => void {
  const navigation = useNavigation();
  return () => {
    const below = navigation.getState()?.routes.at(-2);
    const cameFromTopic = below?.name === 'Topic' && (below.params as { id: string }).id === id;
    if (cameFromTopic) navigation.goBack();
    else navigation.navigate('Topic', { id });
  };
}

interface Props {
  topic: TopicOutline;
  view: CommentView;
  onChange: (view: CommentView) => void;
  problem: string | undefined;
}

export function ThreadsHeader({ topic, view, onChange, problem }: Props): ReactNode {
  const { t } = useTranslation();
  const openTopic = useOpenTopic(topic.id);
  return (
    <FullRow>
      <Pressable role="button" onPress={openTopic} style={styles.title}>
        {({ pressed }) => (
          <>
            <Text size="title" color={pressed ? 'primaryText' : 'text'}>
              {topic.title}
            </Text>
            <Icon name="chevron-forward" color="textMuted" />
          </>
        )}
      </Pressable>
      <Segments
        label={t('Order of comments')}
        choices={[
          { value: 'newest', label: t('Newest') },
          { value: 'top', label: t('Top') },
        ]}
        value={view.sort}
        onChange={(sort) => onChange({ ...view, sort })}
      />
      {topic.format === 'debate' && (
        // No counts: they would give the results away to someone who has not voted.
        <Segments
          wraps
          label={t('Side')}
          choices={[
            { value: '', label: t('All sides') },
            ...topic.options.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={view.side ?? ''}
          onChange={(side) => onChange({ ...view, side: side || undefined })}
        />
      )}
      <InlineMessage message={problem} />
    </FullRow>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
