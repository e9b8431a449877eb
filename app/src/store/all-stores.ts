// Every store that is read at launch, or emptied when a member leaves. A test checks the lists.
import type { StoreApi } from 'zustand';
import type { OnDevice } from '~/lib/persisted-store';
import { useInstallation } from '~/lib/push/installation';
import { useLocalPush } from '~/lib/push/local-push';
import { useClockOffset } from './clock-offset';
import { useCommentDrafts } from './comment-drafts';
import { useCommunity } from './community';
import { useAbandonedTokens, useCredentials } from './credentials';
import { useLedger } from './notifications';
import { useOnboarding } from './onboarding';
import { usePastedCells } from './pasted-cells';
import { usePulseDraft, usePulseDraftTime } from './pulse-draft';
import { usePulsePosition } from './pulse-position';
import { useRecentSearches } from './recent-searches';
import { useSeenOutcomes } from './seen-outcomes';
import { useSelections } from './selections';
import { useSetAside } from './set-aside';
import { useSettings, useUnsentSettings } from './settings';
import { useSignInProgress, useSignUpPause } from './sign-in-progress';
import { useTopicDraft } from './topic-draft';

export type AnyStore = StoreApi<object> & { onDevice?: OnDevice };

/** These stay, whoever is signed in. */
export const deviceStores: AnyStore[] = [
  useAbandonedTokens,
  useClockOffset,
  useCommunity,
  useCredentials,
  useInstallation,
  useLedger,
  useLocalPush,
  useOnboarding,
  useSetAside,
  useSettings,
  useSignInProgress,
  useSignUpPause,
];

/** These hold one member's things. What a guest put in them passes to whoever they sign in as. */
export const memberStores: AnyStore[] = [
  useCommentDrafts,
  usePastedCells,
  usePulseDraft,
  usePulseDraftTime,
  usePulsePosition,
  useRecentSearches,
  useSeenOutcomes,
  useSelections,
  useTopicDraft,
  useUnsentSettings,
];

/** Reads the store of that name, or all of them. */
export async function readStores(name: string | null = null): Promise<void> {
  const stores = [...deviceStores, ...memberStores].flatMap(({ onDevice }) => onDevice ?? []);
  await Promise.all(stores.filter((one) => !name || one.name === name).map(({ read }) => read()));
}
