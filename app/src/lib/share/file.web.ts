let offered: string | undefined;

/** A browser downloads the file. */
export function handOverJson(name: string, json: string): Promise<void> {
  discardHandedFiles();
  offered = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: offered, download: name }).click();
  return Promise.resolve();
}

export function discardHandedFiles(): void {
  if (offered) URL.revokeObjectURL(offered);
  offered = undefined;
}
