import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only a browser leaves the keyboard nowhere when the focused control goes. */
export function useKeptFocus(): Ref<View> | undefined {
  return undefined;
}
