import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Left unread if the file is larger than was asked for. */
  bytes?: ArrayBuffer;
}

/** Opens the system's picker, and resolves to nothing if it is cancelled. */
export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  // Any type, because Android's providers disagree on that of a CSV file, and would grey it out.
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  try {
    return {
      name: picked.name,
      bytes: copy.size > maxBytes ? undefined : await copy.arrayBuffer(),
    };
  } finally {
    copy.delete();
  }
}
