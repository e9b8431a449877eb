import type { Topic } from '@live-topic-voting/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLabel } from '~/hooks/topics/labels';
import { questionTypes } from '~/hooks/topics/question-types';
import { space } from '~/lib/theme';
import { Badge } from '../badge';
import { Category } from './category';

type Kind = Pick<Topic, 'categoryId' | 'type' | 'format'>;
type OnCategory = { onCategory?: (id: string) => void };

const Badges = memo(function Badges({
  categoryId,
  type,
  format,
  onCategory,
}: Kind & OnCategory): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Category id={categoryId} onPress={onCategory} />
      <Badge label={questionTypes[type].label(t)} />
      {format !== 'standard' && <Badge tone="info" label={formatLabel(t, format)} />}
    </View>
  );
});

/** A topic's category, type and, unless it is standard, format. A tally does not redraw them. */
export function TopicBadges({
  topic: { categoryId, type, format },
  onCategory,
}: { topic: Kind } & OnCategory): ReactNode {
  return <Badges categoryId={categoryId} type={type} format={format} onCategory={onCategory} />;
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
