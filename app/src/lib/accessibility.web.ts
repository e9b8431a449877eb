import type { View, ViewProps } from 'react-native';

/** `img` is the role whose label is read in place of its children. */
export function oneStop(label: string): ViewProps {
  return { role: 'img', 'aria-label': label };
}

export function moveFocusTo(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus();
}
