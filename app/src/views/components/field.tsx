import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { InlineMessage } from './inline-message';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** The label is for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Already translated. */
  error?: string | null;
}

interface Props extends FieldProps {
  /** Stands across from the label. */
  aside?: ReactNode;
  errorId?: string;
  children: ReactNode;
}

/** The label, hint and error around any control of a form. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  aside,
  errorId,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.top}>
          <Text bold>{label}</Text>
          {aside}
        </View>
      )}
      {children}
      {!!hint && !error && (
        <Text size="secondary" color="textMuted">
          {hint}
        </Text>
      )}
      <InlineMessage id={errorId} message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
