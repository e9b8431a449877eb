import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oneStop } from '~/lib/accessibility';
import { radius, space, themedStyles, useTheme } from '~/lib/theme';
import { spokenResult, type OptionResult } from '~/hooks/topics/standing';
import { Icon } from '../icon';
import { Text } from '../text';
import { BattleSides, sideColor } from './battle-sides';
import { ChangeFlash } from './change-flash';
import { ResultTags } from './result-tags';
import { SplitBar } from './split-bar';

const Side = memo(function Side(result: OptionResult): ReactNode {
  const { t } = useTranslation();
  const { colors, stacked } = useTheme();
  const styles = useStyles();
  const { position, label, count, percent, mine, leading, final } = result;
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
      <View style={[styles.tags, !stacked && styles.level]}>
        {mine && !leading && <Icon name="checkmark-circle" size={16} color="primaryText" />}
        <ResultTags mine={mine} leading={leading} final={final} />
      </View>
    </View>
  );
});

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
  tags: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  level: { minHeight: 20 },
}));
