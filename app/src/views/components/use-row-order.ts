import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves focus by where rows are on the screen, so their order needs no help. */
export function useRowOrder(): Ref<View> | undefined {
  return undefined;
}
