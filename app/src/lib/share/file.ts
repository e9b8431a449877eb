import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileText, fileTypes, type FileType } from './file-types';

const folder = (): Directory => new Directory(Paths.cache, 'handed-over');

/** Offers a file on the system's share sheet. It stays on disk, as its receiver may read it later. */
export async function handOverFile(name: string, type: FileType, text: string): Promise<void> {
  const file = new File(folder(), `${name}.${type}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(fileText(type, text));
  const { mimeType, UTI } = fileTypes[type];
  await shareAsync(file.uri, { mimeType, UTI });
}

export function discardHandedFiles(): void {
  if (folder().exists) folder().delete();
}
