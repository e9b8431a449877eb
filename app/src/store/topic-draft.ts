import { categoryIdSchema, topicFormats, topicTypes } from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore, type PersistedStore } from '~/lib/persisted-store';

/** The Create form as typed. It keeps what the chosen type or format does not use. */
const draftSchema = z.object({
  title: z.string(),
  description: z.string(),
  /** Null until the author picks one. */
  categoryId: categoryIdSchema.nullable(),
  type: z.enum(topicTypes),
  format: z.enum(topicFormats),
  /** `key` follows a row as it moves. */
  options: z.array(z.object({ key: z.int(), label: z.string() })),
  /** Null allows every option. */
  maxChoices: z.int().nullable(),
  durationMinutes: z.int(),
  /** Set by Publish and kept until the server answers, so that a retry makes no second topic. */
  idempotencyKey: z.string().nullable(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftOption = Draft['options'][number];

export const emptyDraft: Draft = {
  title: '',
  description: '',
  categoryId: null,
  type: 'single',
  format: 'standard',
  options: [
    { key: 0, label: '' },
    { key: 1, label: '' },
  ],
  maxChoices: null,
  durationMinutes: 24 * 60,
  idempotencyKey: null,
};

export type DraftStore = PersistedStore<Draft>;

/** A draft that survives a restart. Each form has its own. */
export function draftStore(name: string): DraftStore {
  return persistedStore(name, draftSchema, emptyDraft);
}

export const useTopicDraft = draftStore('topic-draft');
