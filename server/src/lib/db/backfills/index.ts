import type { Tx } from '../database';
import { claimIdentities } from './claim-identities';
import { foldSearchText } from './fold-search-text';

/** Meets the tables as they were at its migration, so it names them in SQL, never through the schema. */
export type Backfill = (tx: Tx) => Promise<void>;

/** A migration runs one with the statement `-- backfill: NAME`. */
export const backfills: Record<string, Backfill> = {
  'claim-identities': claimIdentities,
  'fold-search-text': foldSearchText,
};
