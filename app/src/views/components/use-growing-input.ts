import type { Ref } from 'react';
import type { TextInput } from 'react-native';

/** On a phone, a multiline input grows with its text by itself. */
export function useGrowingInput(
  ref: Ref<TextInput> | undefined,
  _text: string,
): Ref<TextInput> | undefined {
  return ref;
}
