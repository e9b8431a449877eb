import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'handed-over');

/** Offers a file on the system's share sheet. It stays on disk, as its receiver may read it later. */
export async function handOverJson(name: string, json: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function discardHandedFiles(): void {
  if (folder().exists) folder().delete();
}
