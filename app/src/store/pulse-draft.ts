import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';
import { draftStore } from './topic-draft';

export const usePulseDraft = draftStore('pulse-draft');

/** When the draft goes out, in epoch ms. Null means as soon as it is published. */
export const usePulseDraftTime = persistedStore(
  'pulse-draft-time',
  z.object({ pulseAt: z.number().nullable() }),
  { pulseAt: null },
);

export function setDraftTime(pulseAt: number | null): void {
  usePulseDraftTime.setState({ pulseAt });
}
