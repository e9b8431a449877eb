import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

const tabStops = 'a[href], button, input, select, textarea, [tabindex="0"]';

const isUsable = (control: HTMLElement): boolean =>
  control.isConnected && !control.matches(':disabled');

/** Where focus can go in place of `control`, best first. */
function heirsOf(control: HTMLElement, page: HTMLElement): HTMLElement[] {
  const stops = [...page.querySelectorAll<HTMLElement>(tabStops)];
  const at = stops.indexOf(control);
  const others = [...stops.slice(at + 1), ...stops.slice(0, at).reverse()];
  const beside = others.filter((stop) => stop.parentElement === control.parentElement);
  return [...beside, ...others];
}

/** In another row, the row itself takes focus, so that a second Enter does not act on it. */
function handTo(heir: HTMLElement, from: HTMLElement): void {
  const row = heir.closest('article');
  if (!row || row.contains(from)) return heir.focus();
  row.tabIndex = -1;
  row.focus();
}

function keepFocusIn(page: HTMLElement): () => void {
  let used: { control: HTMLElement; heirs: HTMLElement[] } | undefined;

  const forget = (): void => {
    used = undefined;
    observer.disconnect();
  };

  const recover = (): void => {
    if (!used) return;
    const { control, heirs } = used;
    const focused = document.activeElement;
    if (focused !== document.body && focused !== control) return;
    if (isUsable(control)) return control.focus({ preventScroll: true });
    if (control.isConnected && control.ariaBusy === 'true') return;
    forget();
    const heir = heirs.find(isUsable);
    if (heir) handTo(heir, control);
  };
  const observer = new MutationObserver(recover);

  const remember = ({ key, target }: KeyboardEvent): void => {
    forget();
    if (!(target instanceof HTMLButtonElement) || (key !== 'Enter' && key !== ' ')) return;
    used = { control: target, heirs: heirsOf(target, page) };
    observer.observe(page, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  };

  page.addEventListener('keydown', remember, true);
  document.addEventListener('pointerdown', forget, true);
  return () => {
    forget();
    page.removeEventListener('keydown', remember, true);
    document.removeEventListener('pointerdown', forget, true);
  };
}

/**
 * A button that is disabled or removed by its own action drops the keyboard's focus. This gives
 * it back when the button is no longer busy, or else to a neighbour. The ref goes on the page.
 */
export function useKeptFocus(): Ref<View> {
  const page = useRef<View>(null);
  useEffect(() => {
    const element: unknown = page.current;
    return element instanceof HTMLElement ? keepFocusIn(element) : undefined;
  }, []);
  return page;
}
