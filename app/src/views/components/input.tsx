import { cleanText, textLength } from '@live-topic-voting/contract';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontSizes, radius, space, themedStyles, useTheme } from '~/lib/theme';
import { enterSubmits } from './enter-submits';
import { Field, type FieldProps } from './field';
import { Text } from './text';
import { useGrowingInput } from './use-growing-input';

interface InputProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'onSubmitEditing'> {
  value: string;
  /** Shows a counter, in the graphemes that the server counts. Typing past it is allowed. */
  limit?: number;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  limit,
  style,
  onSubmitEditing,
  ref,
  ...props
}: InputProps): ReactNode {
  const { colors, dark, textScale } = useTheme();
  const styles = useStyles();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const inputRef = useGrowingInput(ref, props.value);

  const length = limit === undefined ? 0 : textLength(cleanText(props.value));
  const counter = limit !== undefined && (!hideLabel || focused || length > limit) && (
    <Text
      size="meta"
      tabular
      bold={length > limit}
      color={length > limit ? 'danger' : 'textMuted'}
      style={[styles.counter, hideLabel && styles.onEdge]}
    >
      {`${length}/${limit}`}
    </Text>
  );

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      errorId={errorId}
      aside={counter}
    >
      <View>
        <TextInput
          aria-label={label}
          {...(error ? { 'aria-invalid': true, 'aria-describedby': errorId } : null)}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...(onSubmitEditing && enterSubmits(onSubmitEditing))}
          {...props}
          ref={inputRef}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontSize: Math.round(fontSizes.body * textScale) },
            props.multiline && styles.multiline,
            focused && styles.focused,
            !!error && styles.invalid,
            style,
          ]}
        />
        {hideLabel && counter}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    // The thicker edge shows focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top', paddingTop: space.md },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  counter: { flexShrink: 0 },
  // It takes no room, because a form that shifts as focus leaves makes the next tap miss.
  onEdge: {
    position: 'absolute',
    end: space.md,
    bottom: -6,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
