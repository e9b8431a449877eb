import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Stop } from './listeners';

/** Tells React Query, and through it the rest of the app, whether the app is in front. */
export function followAppState(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function onForeground(listener: () => void): Stop {
  return focusManager.subscribe((focused) => focused && listener());
}

export function onBackground(listener: () => void): Stop {
  return focusManager.subscribe((focused) => focused || listener());
}

export function useIsInFront(): boolean {
  return useSyncExternalStore(
    (onChange) => focusManager.subscribe(onChange),
    () => focusManager.isFocused(),
  );
}
