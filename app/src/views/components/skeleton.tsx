import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import { radius, useTheme } from '~/lib/theme';
import { Fading } from './fading';

interface Props {
  width?: DimensionValue;
  height?: number;
}

/** A grey block that stands where content will be. */
export function Skeleton({ width = '100%', height = 16 }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Fading
      cycleMs={1500}
      style={{ width, height, borderRadius: radius.button, backgroundColor: colors.skeleton }}
    />
  );
}
