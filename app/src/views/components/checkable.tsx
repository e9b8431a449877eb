import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface Props extends Omit<PressableProps, 'onPress'> {
  role: 'radio' | 'checkbox' | 'tab';
  checked: boolean;
  onPress: () => void;
}

/** A pressable that is on or off, and says so to screen readers and keyboards. */
export function Checkable({ checked, ...props }: Props): ReactNode {
  const state = props.role === 'tab' ? { 'aria-selected': checked } : { 'aria-checked': checked };
  // On the web, Pressable answers the space bar for buttons only.
  const keyboard = Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      props.onPress();
    },
  };
  return <Pressable {...props} {...state} {...keyboard} />;
}
