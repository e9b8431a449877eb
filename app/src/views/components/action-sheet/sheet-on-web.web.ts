import { BackHandler } from 'react-native';

/**
 * Names the sheet that is about to open, and starts the keyboard on its first choice.
 * The library passes no props to its dialog, and makes its backdrop the first tab stop.
 */
export function nameNextSheet(name: string): void {
  // The sheet listens for Android's back button everywhere, which react-native-web logs as an error.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  const observer = new MutationObserver(() => {
    const sheet = document.querySelector('[role="dialog"]:not([aria-label])');
    if (!sheet) return;
    observer.disconnect();
    sheet.setAttribute('aria-label', name);
    sheet.querySelector('button')?.focus({ preventScroll: true });
    sheet.querySelector('[tabindex]:not(button)')?.removeAttribute('tabindex');
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
