import fs from 'node:fs';

/** Returns once a file's contents, or a folder's entries, are on the disk. */
export function syncPath(path: string): void {
  // Windows cannot sync a directory, and journals its entries anyway.
  if (process.platform === 'win32' && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, fs.statSync(path).isDirectory() ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
