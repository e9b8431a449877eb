import { percentOf } from '@live-topic-voting/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArchiveSummary } from '~/hooks/archive';
import { oneStop } from '~/lib/accessibility';
import { space, themedStyles } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Icon, type IconName } from '~/views/components/icon';
import { Text } from '~/views/components/text';

interface FigureProps {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
}

function Figure({ icon, label, detail, value }: FigureProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...oneStop([label, value, detail].filter(Boolean).join(', '))} style={styles.figure}>
      <Icon name={icon} color="info" />
      <View style={styles.words}>
        <Text size="secondary">{label}</Text>
        {!!detail && (
          <Text size="meta" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      <Text size="title" color="primaryText" tabular style={styles.value}>
        {value ?? '–'}
      </Text>
    </View>
  );
}

/** My record over all that I have joined. */
export function SummaryCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useArchiveSummary();
  if (!summary?.joined) return null;
  const { joined, closed, withLeader } = summary;

  return (
    <Card flush style={styles.card}>
      <Figure
        icon="checkmark-done-outline"
        label={t('Topics joined')}
        value={t('{{total, number}}', { total: joined })}
      />
      <View style={styles.rule} />
      <Figure
        icon="trophy-outline"
        label={t('With the top option')}
        value={closed > 0 ? `${percentOf(withLeader, closed)}%` : undefined}
        detail={
          closed > 0
            ? t('In {{withLeader, number}} of {{count, number}} closed topics', {
                withLeader,
                count: closed,
              })
            : t('Shows once a topic you joined has closed')
        }
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginTop: space.sm, marginHorizontal: space.sm, paddingHorizontal: space.lg },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  value: { flexShrink: 0 },
  rule: { height: 1, backgroundColor: colors.divider },
}));
