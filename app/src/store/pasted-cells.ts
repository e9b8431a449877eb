import { create } from 'zustand';

/** What is in the import's paste field. It outlasts the screen, but is too large to store. */
export const usePastedCells = create(() => ({ cells: '' }));

export function setPastedCells(cells: string): void {
  usePastedCells.setState({ cells });
}
