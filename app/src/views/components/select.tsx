import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { fontSizes, radius, space, themedStyles, useTheme } from '~/lib/theme';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import type { Choice } from './segments';
import { Text } from './text';

interface Props<Value extends string> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker. On iOS that is a tall wheel, so it unfolds from a row. */
export function Select<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const { colors, textScale } = useTheme();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const folds = Platform.OS === 'ios';
  const chosen = choices.find((choice) => choice.value === value)?.label;

  return (
    <Field {...field}>
      <View style={[styles.frame, !!field.error && styles.invalid]}>
        {folds && (
          <Pressable
            role="button"
            aria-label={field.label}
            aria-valuetext={chosen}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
          >
            <Text>{chosen}</Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
          </Pressable>
        )}
        {(!folds || unfolded) && (
          <Picker
            accessibilityLabel={field.label}
            prompt={field.label}
            selectedValue={value}
            onValueChange={(picked) => onChange(picked)}
            dropdownIconColor={colors.textMuted}
            itemStyle={{ color: colors.text }}
            style={
              !folds && [styles.dropdown, { fontSize: Math.round(fontSizes.body * textScale) }]
            }
          >
            {choices.map((choice) => (
              <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
            ))}
          </Picker>
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  summary: {
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  pressed: { backgroundColor: colors.sunken },
  dropdown: {
    minHeight: 46,
    marginHorizontal: space.sm,
    borderWidth: 0,
    // A browser gives a select a font of its own.
    fontFamily: Platform.select({ web: 'System' }),
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
