import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '~/lib/theme';

/** Badges or buttons side by side, on as many lines as they need. */
export function WrappingRow({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
