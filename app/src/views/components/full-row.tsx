import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { space, themedStyles } from '~/lib/theme';
import { Skeleton } from './skeleton';

/** A white row of free content that runs from edge to edge, over a hairline. */
export function FullRow({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.row, style]} />;
}

export function PressableRow({
  style,
  ...props
}: Pick<ViewProps, 'style' | 'children'> & { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    />
  );
}

export function FullRowsSkeleton(): ReactNode {
  return (
    <View>
      {[0, 1, 2, 3].map((row) => (
        <FullRow key={row}>
          <Skeleton width="35%" />
          <Skeleton />
          <Skeleton width="70%" />
        </FullRow>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  pressed: { backgroundColor: colors.sunken },
}));
