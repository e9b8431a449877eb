import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '~/lib/theme';
import { Chip } from './chip';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface Props<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Tabs switch what a screen shows, and scroll if they must. Radios are a form's field, and wrap. */
  role?: 'tab' | 'radio';
  /** For tabs that should all be in sight, on two lines if need be. */
  wraps?: boolean;
}

/** A row of chips, one of which is chosen. */
export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
  role = 'tab',
  wraps = role === 'radio',
}: Props<Value>): ReactNode {
  const group = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, wraps && styles.wrapping]}
    >
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role={role}
          label={choice.label}
          disabled={choice.disabled}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', flexGrow: 1, gap: space.xs },
  wrapping: { flexWrap: 'wrap', flexGrow: 0 },
  segment: { flexGrow: 1, paddingHorizontal: 6 },
});
