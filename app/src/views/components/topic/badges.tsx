import type { Topic } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { categoryLabel, formatLabel } from '~/hooks/topics/labels';
import { questionTypes } from '~/hooks/topics/question-types';
import { space } from '~/lib/theme';
import { Badge } from '../badge';
import { Text } from '../text';

/** A topic's category, type and, unless it is standard, format. */
export function TopicBadges({
  topic,
}: {
  topic: Pick<Topic, 'categoryId' | 'type' | 'format'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text size="secondary" color="info" style={styles.category}>
        {categoryLabel(t, topic.categoryId)}
      </Text>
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
  category: { marginEnd: space.xs },
});
