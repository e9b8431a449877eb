import { create } from 'zustand';

export type PulseView = 'today' | 'answered';

interface PulsePosition {
  view: PulseView;
  /** The question on screen. It stays there after leaving the queue, until the member moves on. */
  heldId: string | null;
  /** The last one skipped. The queue starts after it, and comes round to it last. */
  skippedId: string | null;
}

const start: PulsePosition = { view: 'today', heldId: null, skippedId: null };

/** Where the member is in the Pulse tab. */
export const usePulsePosition = create<PulsePosition>(() => start);

export function holdQuestion(heldId: string | null): void {
  usePulsePosition.setState({ heldId });
}

export function skipQuestion(skippedId: string, nextId: string | null): void {
  usePulsePosition.setState({ skippedId, heldId: nextId });
}

export function showPulseView(view: PulseView): void {
  usePulsePosition.setState({ view, heldId: null });
}

/** Shows the first question that is waiting. */
export function showFirstWaiting(): void {
  showPulseView('today');
}
