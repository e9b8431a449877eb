import { AccessibilityInfo, type View, type ViewProps } from 'react-native';

/** Props that make a view and all inside it one stop for a screen reader. */
export function oneStop(label: string): ViewProps {
  return { accessible: true, 'aria-label': label };
}

/** Sends the screen reader to a view that is one stop. */
export function moveFocusTo(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
