import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Threads } from '~/hooks/comments/reading';
import type { ThreadRow } from '~/hooks/comments/threads';

export interface Spotlight {
  /** The comments to mark. */
  ids: string[];
  /** Marks these comments, and scrolls to the first of them as soon as it is among the rows. */
  moveTo: (ids: string[]) => void;
}

/** Starts on the linked comment, and returns to it whenever a link is followed. */
export function useSpotlight(
  list: RefObject<FlashListRef<ThreadRow> | null>,
  { rows, linkLoaded }: Threads,
  link: { commentId?: string },
): Spotlight {
  const linkedIds = (): string[] => (link.commentId ? [link.commentId] : []);
  const [spot, setSpot] = useState({ link, linkLoaded, ids: linkedIds() });
  // The comment may be among the rows already, and then moves when its thread comes to the top.
  if (spot.link !== link || spot.linkLoaded !== linkLoaded)
    setSpot({ link, linkLoaded, ids: linkedIds() });

  const reached = useRef<typeof spot>(undefined);
  const index = rows.findIndex(({ key }) => spot.ids.includes(key));
  useEffect(() => {
    if (index < 0 || reached.current === spot) return;
    // A frame later, when the list has laid its new rows out.
    const frame = requestAnimationFrame(() => {
      reached.current = spot;
      if (index === 0) list.current?.scrollToTop();
      else void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    });
    return () => cancelAnimationFrame(frame);
  }, [list, index, spot]);

  return { ids: spot.ids, moveTo: (ids) => setSpot({ link, linkLoaded, ids }) };
}
