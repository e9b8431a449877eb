import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

// Under node_modules, so that a fresh install, which may bring another PGlite, removes it.
const cache = join(import.meta.dirname, '../../../node_modules/.cache/test-databases');

/** The path of a folder that `fill` makes once, for this run and later ones. */
export async function cachedFolder(name: string, fill: (folder: string) => Promise<void>) {
  const folder = join(cache, name);
  if (existsSync(folder)) return folder;
  mkdirSync(cache, { recursive: true });
  const draft = mkdtempSync(`${folder}-`);
  await fill(draft);
  try {
    renameSync(draft, folder);
  } catch (error) {
    // Unless another worker made it meanwhile.
    if (!existsSync(folder)) throw error;
    rmSync(draft, { recursive: true });
  }
  return folder;
}
