import type { TextInputProps } from 'react-native';

/** Enter submits and leaves the cursor in the field, where a refused entry is corrected. */
export function enterSubmits(onSubmit: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: onSubmit };
}
