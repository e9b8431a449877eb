import { useEffect } from 'react';
import { navigationRef } from '~/lib/nav/navigation-ref';

const currentScreen = (): string | undefined =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;

/** On coming back to a screen, puts the keyboard on the button that led away, not at the top. */
export function useFocusReturn(): void {
  useEffect(() => {
    const lastButtons = new Map<string | undefined, HTMLElement>();

    const remember = ({ target }: FocusEvent): void => {
      // Not a field, whose focus would raise a touch screen's keyboard, nor what goes with a dialog.
      if (target instanceof HTMLButtonElement && !target.closest('[role=dialog]'))
        lastButtons.set(currentScreen(), target);
    };
    const restore = (): void => {
      for (const [screen, button] of lastButtons)
        if (!button.isConnected) lastButtons.delete(screen);
      if (document.activeElement === document.body)
        lastButtons.get(currentScreen())?.focus({ preventScroll: true });
    };

    document.addEventListener('focusin', remember);
    // A frame later, so that a screen which takes focus itself has done so.
    const stopListening = navigationRef.addListener('state', () => requestAnimationFrame(restore));
    return () => {
      document.removeEventListener('focusin', remember);
      stopListening();
    };
  }, []);
}
