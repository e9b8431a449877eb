import { fileText, fileTypes, type FileType } from './file-types';

let offered: string | undefined;

/** A browser downloads the file. */
export function handOverFile(name: string, type: FileType, text: string): Promise<void> {
  discardHandedFiles();
  offered = URL.createObjectURL(
    new Blob([fileText(type, text)], { type: fileTypes[type].mimeType }),
  );
  Object.assign(document.createElement('a'), {
    href: offered,
    download: `${name}.${type}`,
  }).click();
  return Promise.resolve();
}

export function discardHandedFiles(): void {
  if (offered) URL.revokeObjectURL(offered);
  offered = undefined;
}
