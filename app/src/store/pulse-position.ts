import { create } from 'zustand';

export type PulseView = 'today' | 'answered';

interface PulsePosition {
  view: PulseView;
  /** The question on screen. It stays there after leaving the queue, until the member moves on. */
  heldId: string | null;
  /** In the order they were sent to the back. */
  skippedIds: string[];
}

const start: PulsePosition = { view: 'today', heldId: null, skippedIds: [] };

/** Where the member is in the Pulse tab. */
export const usePulsePosition = create<PulsePosition>(() => start);

export function holdQuestion(heldId: string | null): void {
  usePulsePosition.setState({ heldId });
}

export function skipQuestion(id: string, nextId: string): void {
  usePulsePosition.setState(({ skippedIds }) => ({
    heldId: nextId,
    skippedIds: [...skippedIds.filter((skipped) => skipped !== id), id],
  }));
}

export function showPulseView(view: PulseView): void {
  usePulsePosition.setState({ view, heldId: null });
}

/** Shows the first question that is waiting. */
export function showFirstWaiting(): void {
  showPulseView('today');
}
