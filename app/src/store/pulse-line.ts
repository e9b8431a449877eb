import { create } from 'zustand';
import { whenUserChanges } from './session';

export type PulseView = 'today' | 'answered';

interface PulseLine {
  view: PulseView;
  /** The question on screen. It stays there after leaving the line, until the member moves on. */
  heldId: string | null;
  /** In the order they were sent to the back. */
  skippedIds: string[];
}

const start: PulseLine = { view: 'today', heldId: null, skippedIds: [] };

/** Where the member is in the Pulse tab. */
export const usePulseLine = create<PulseLine>(() => start);

whenUserChanges(() => usePulseLine.setState(start));

export function holdQuestion(heldId: string | null): void {
  usePulseLine.setState({ heldId });
}

export function skipQuestion(id: string, nextId: string): void {
  usePulseLine.setState(({ skippedIds }) => ({
    heldId: nextId,
    skippedIds: [...skippedIds.filter((skipped) => skipped !== id), id],
  }));
}

export function showPulseView(view: PulseView): void {
  usePulseLine.setState({ view, heldId: null });
}

/** Shows the first question that is waiting. */
export function returnToLine(): void {
  showPulseView('today');
}
