import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, useTheme, type ColorName } from '~/lib/theme';

/** A Battle's colours belong to its sides, not to my pick or the leader. */
export function sideColor(position: number): ColorName {
  return position === 0 ? 'battleA' : 'battleB';
}

/** Side by side, or one above the other when text is large. */
export function BattleSides({ children }: { children: ReactNode }): ReactNode {
  const { stacked } = useTheme();
  return (
    <View style={{ flexDirection: stacked ? 'column' : 'row', gap: space.sm }}>{children}</View>
  );
}
