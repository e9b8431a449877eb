import { useEffect, type ReactNode } from 'react';
import type { Stop } from '~/lib/listeners';
import { secondTap } from './limits';

/** A double click on these selects a word, or opens and closes the browser's own list. */
const textAndFields = 'input:not([role="switch"]), textarea, select';
const controls = '[tabindex], button, a, input';

/** Covers the spot of each click for a moment. A click on the cover keeps it there for another. */
function coverClicks(): Stop {
  const cover = document.createElement('div');
  const size = `${2 * secondTap.withinPoints}px`;
  Object.assign(cover.style, { position: 'fixed', zIndex: '99999', width: size, height: size });
  Object.assign(cover.style, { transform: 'translate(-50%, -50%)', cursor: 'pointer' });
  // Pressing it must not take the focus from where the first click put it.
  cover.addEventListener('mousedown', (event) => event.preventDefault());
  let lifting: ReturnType<typeof setTimeout> | undefined;

  const onClick = ({ target, detail, clientX, clientY }: MouseEvent): void => {
    const byKeyboard = detail === 0;
    if (byKeyboard || !(target instanceof Element) || target.closest(textAndFields)) return;
    if (target !== cover && !target.closest(controls)) return;
    Object.assign(cover.style, { left: `${clientX}px`, top: `${clientY}px` });
    document.body.append(cover);
    clearTimeout(lifting);
    lifting = setTimeout(() => cover.remove(), secondTap.withinMs);
  };
  document.addEventListener('click', onClick, true);
  return () => document.removeEventListener('click', onClick, true);
}

/** The cover keeps a second click from every control, so none has to ask. */
export function isSecondTap(): boolean {
  return false;
}

/** Swallows the second half of a double click, which would land on whatever the first put there. */
export function SecondTapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(coverClicks, []);
  return children;
}
