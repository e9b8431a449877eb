import type { StoreApi, UseBoundStore } from 'zustand';
import { draftSchema, emptyDraft, type Draft } from '~/lib/topics/draft';
import { persistedStore } from './persisted';
import { whenMemberLeaves } from './session';

export type DraftStore = UseBoundStore<StoreApi<Draft>>;

/** A draft that survives a restart. Each form has its own. */
export function draftStore(name: string): DraftStore {
  const store = persistedStore(name, draftSchema, emptyDraft);
  whenMemberLeaves(() => store.setState(emptyDraft));
  return store;
}

export const useTopicDraft = draftStore('topic-draft');
