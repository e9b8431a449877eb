import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CommentView } from '~/hooks/comments/reading';
import type { TopicOutline } from '~/hooks/topics';
import { space, touchTarget } from '~/lib/theme';
import { useActionSheet } from '~/views/components/action-sheet';
import { Button } from '~/views/components/button';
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

interface SideProps {
  options: TopicOutline['options'];
  side: string | undefined;
  onChange: (side: string | undefined) => void;
}

/** It shows no counts, which would give the results away to someone who has not voted. */
function SideFilter({ options, side, onChange }: SideProps): ReactNode {
  const { t } = useTranslation();
  const showSheet = useActionSheet();
  const all = { id: undefined, label: t('All sides') };
  const choose = (): void =>
    showSheet(
      t('Show comments from'),
      [all, ...options].map(({ id, label }) => ({ label, onPress: () => onChange(id) })),
    );
  const { label } = options.find(({ id }) => id === side) ?? all;
  return (
    <Button
      small
      kind="secondary"
      icon={side ? 'funnel' : 'funnel-outline'}
      label={label}
      aria-label={t('Filter by side: {{side}}', { side: label })}
      onPress={choose}
      style={styles.control}
    />
  );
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
      <View style={styles.controls}>
        <View style={styles.control}>
          <Segments
            label={t('Order of comments')}
            choices={[
              { value: 'newest', label: t('Newest') },
              { value: 'top', label: t('Top') },
            ]}
            value={view.sort}
            onChange={(sort) => onChange({ ...view, sort })}
          />
        </View>
        {topic.format === 'debate' && (
          <SideFilter
            options={topic.options}
            side={view.side}
            onChange={(side) => onChange({ ...view, side })}
          />
        )}
      </View>
      <InlineMessage message={problem} />
    </FullRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  control: { flexGrow: 1, maxWidth: '100%' },
  title: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
