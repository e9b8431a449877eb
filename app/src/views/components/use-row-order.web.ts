import { useCallback, useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

function sortFromTop(cells: Element): void {
  const sorted = [...cells.children]
    .map((cell) => ({ cell, top: cell.getBoundingClientRect().top }))
    .sort((a, b) => a.top - b.top)
    .map(({ cell }) => cell);
  if (sorted.every((cell, index) => cell === cells.children[index])) return;

  // Moving the focused cell would take its focus away, so the others move around it.
  const focused = sorted.findIndex((cell) => cell.contains(document.activeElement));
  cells.prepend(...sorted.slice(0, Math.max(focused, 0)));
  cells.append(...sorted.slice(focused + 1));
}

/**
 * Tab follows the document, where a list's reused cells stand in any order, and so skips rows.
 * This sorts them just before each Tab. The ref goes on the outermost view of every row.
 */
export function useRowOrder(): Ref<View> {
  const cells = useRef<Element>(undefined);

  useEffect(() => {
    const beforeTab = ({ key }: KeyboardEvent): void => {
      if (key === 'Tab' && cells.current) sortFromTop(cells.current);
    };
    document.addEventListener('keydown', beforeTab, true);
    return () => document.removeEventListener('keydown', beforeTab, true);
  }, []);

  return useCallback((row: unknown) => {
    if (row instanceof Element) cells.current = row.parentElement?.parentElement ?? undefined;
  }, []);
}
