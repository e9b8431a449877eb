import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '~/lib/theme';

interface Props extends ViewProps {
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
}));
