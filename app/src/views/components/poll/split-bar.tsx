import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '~/lib/theme';
import { Bar } from './bar';
import { sideColor } from './battle-sides';

/** Drawn from the counts, since two rounded percentages can add up to 101. Empty with no votes. */
export function SplitBar({ left, right }: { left: number; right: number }): ReactNode {
  const styles = useStyles();
  const total = left + right;
  return (
    <View aria-hidden style={[styles.frame, total > 0 ? styles.rightSide : styles.empty]}>
      {total > 0 && (
        <Bar
          percent={(left * 100) / total}
          color={sideColor(0)}
          style={left > 0 && right > 0 && styles.parted}
        />
      )}
    </View>
  );
}

/** The split bar before voting. It knows no counts, and only lights the side that is picked. */
export function PickBar({ picked }: { picked: boolean[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.halves}>
      {picked.map((lit, position) => (
        <View
          key={position}
          style={[styles.half, { backgroundColor: colors[lit ? sideColor(position) : 'track'] }]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { height: 16, borderRadius: radius.card, overflow: 'hidden' },
  empty: { backgroundColor: colors.track },
  rightSide: { backgroundColor: colors[sideColor(1)] },
  parted: { borderEndWidth: 2, borderEndColor: colors.surface },
  // Well apart, so that a lit half is not read as 50%.
  halves: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1, height: 8, borderRadius: 4 },
}));
