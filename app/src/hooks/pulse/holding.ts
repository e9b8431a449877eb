import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useVotedHere } from '~/hooks/voting';
import { useIsInFront } from '~/lib/app-state';
import { serverNow } from '~/lib/clock';
import { holdQuestion } from '~/store/pulse-position';

/** Longer than signing in, reporting or a look at another tab takes. */
const newVisitAfterMs = 15 * 60_000;

interface Shown {
  id: string | null;
  /** It is open and unanswered. */
  isWaiting: boolean;
  mayHold: boolean;
}

/** Keeps the question that is shown from giving way as it is answered, closed or hidden. */
export function useHoldShown({ id, isWaiting, mayHold }: Shown): void {
  const [focused, inFront] = [useIsFocused(), useIsInFront()];
  const inSight = focused && inFront;
  const votedHere = useVotedHere(id ?? '');
  const leftAt = useRef<number>(undefined);

  // Before drawing, so that a return never shows the question that is being let go.
  useLayoutEffect(() => {
    const awayMs = serverNow() - (leftAt.current ?? Infinity);
    leftAt.current = inSight ? undefined : (leftAt.current ?? serverNow());
    // A later visit opens on what is waiting then, and not on the last visit's result.
    if (awayMs > newVisitAfterMs) holdQuestion(null);
    // One that was muted, closed or answered elsewhere while nobody looked just goes.
    else if (!inSight && !isWaiting && !votedHere) holdQuestion(null);
    else if (inSight && mayHold && id) holdQuestion(id);
  }, [id, inSight, isWaiting, mayHold, votedHere]);
}
