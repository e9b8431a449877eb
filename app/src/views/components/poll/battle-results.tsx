import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oneStop } from '~/lib/accessibility';
import { radius, space, themedStyles, useTheme } from '~/lib/theme';
import { spokenResult, type OptionResult } from '~/lib/topics/standing';
import { Icon } from '../icon';
import { Text } from '../text';
import { Bar } from './bar';
import { BattleSides, sideColor } from './battle-sides';
import { ChangeFlash } from './change-flash';
import { ResultTags } from './result-tags';

const Side = memo(function Side(result: OptionResult): ReactNode {
  const { t } = useTranslation();
  const { colors, stacked } = useTheme();
  const styles = useStyles();
  const { position, label, count, percent, mine, leading } = result;
  return (
    <View
      {...oneStop(spokenResult(t, result))}
      style={[styles.side, !stacked && styles.half, mine && styles.mine]}
    >
      {!mine && <ChangeFlash value={count} />}
      <View style={[styles.stripe, { backgroundColor: colors[sideColor(position)] }]} />
      <Text bold center style={styles.label}>
        {label}
      </Text>
      <Text size="display" tabular>{`${percent}%`}</Text>
      <Text size="secondary" color="textMuted" tabular>
        {t('{{count, number}} votes', { count })}
      </Text>
      <View style={styles.tags}>
        {mine && <Icon name="checkmark-circle" size={16} color="primaryText" />}
        <ResultTags mine={mine} leading={leading} />
      </View>
    </View>
  );
});

/** Drawn from the counts, since two rounded percentages can add up to 101. */
function SplitBar({ left, right }: { left: number; right: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, left + right > 0 && styles.rightSide]}>
      {left > 0 && (
        <Bar
          percent={(left * 100) / (left + right)}
          color="battleA"
          style={right > 0 && styles.gap}
        />
      )}
    </View>
  );
}

export function BattleResults({ results }: { results: OptionResult[] }): ReactNode {
  const [left = 0, right = 0] = results.map(({ count }) => count);
  return (
    <>
      <BattleSides>
        {results.map((result) => (
          <Side key={result.id} {...result} />
        ))}
      </BattleSides>
      <SplitBar left={left} right={right} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  side: {
    alignItems: 'center',
    gap: 2,
    padding: space.md,
    paddingTop: space.xl,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  half: { flex: 1 },
  mine: { backgroundColor: colors.tint },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 6 },
  // Growing keeps the two percentages level when one label is longer.
  label: { flexGrow: 1, alignSelf: 'stretch', marginBottom: space.xs },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 20 },
  track: {
    height: 16,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  rightSide: { backgroundColor: colors.battleB },
  gap: { borderEndWidth: 2, borderEndColor: colors.surface },
}));
