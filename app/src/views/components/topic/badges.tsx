import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLabel } from '~/hooks/topics/labels';
import { questionTypes } from '~/hooks/topics/question-types';
import { space } from '~/lib/theme';
import { Badge } from '../badge';
import { Category } from './category';

/** A topic's category, type and, unless it is standard, format. */
export function TopicBadges({
  topic,
  onCategory,
}: {
  topic: Pick<Topic, 'categoryId' | 'type' | 'format'>;
  onCategory?: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Category id={topic.categoryId} onPress={onCategory} />
      <Badge label={questionTypes[topic.type].label(t)} />
      {topic.format !== 'standard' && <Badge tone="info" label={formatLabel(t, topic.format)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
});
