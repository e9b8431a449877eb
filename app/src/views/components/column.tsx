import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { columnWidth } from '~/lib/theme';

/** Full width on a phone, and centred in a wider window. */
export function Column({ style, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
});
