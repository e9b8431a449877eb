import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oneStop } from '~/lib/accessibility';
import { space, themedStyles } from '~/lib/theme';
import { spokenResult, type OptionResult } from '~/hooks/topics/standing';
import { Text } from '../text';
import { useCramped } from '../use-cramped';
import { Bar, barColor } from './bar';
import { ChangeFlash } from './change-flash';
import { OptionDisc } from './option-disc';
import { ResultTags } from './result-tags';

export const ResultRow = memo(function ResultRow(result: OptionResult): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  const { position, label, count, percent, mine, leading, final } = result;
  return (
    <View {...oneStop(spokenResult(t, result))} style={[styles.row, mine && styles.mine]}>
      {!mine && <ChangeFlash value={count} />}
      <View style={!cramped && styles.line}>
        {!cramped && <OptionDisc position={position} mine={mine} />}
        <View style={!cramped && styles.label}>
          <Text bold={leading}>{label}</Text>
          <ResultTags mine={mine} leading={leading} final={final} />
        </View>
        <View style={cramped ? styles.numbersBelow : styles.numbers}>
          <Text size="title" tabular>{`${percent}%`}</Text>
          <Text size="meta" color="textMuted" tabular>
            {t('{{count, number}} votes', { count })}
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        <Bar percent={percent} color={barColor(result)} style={styles.bar} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 6,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  mine: { backgroundColor: colors.tint },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  numbers: { alignItems: 'flex-end', maxWidth: '40%' },
  numbersBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.track },
  bar: { borderRadius: 4 },
}));
