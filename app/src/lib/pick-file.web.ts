import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pick-file';

export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked?.file) return undefined;
  const { name, file, uri } = picked;
  URL.revokeObjectURL(uri);
  return { name, bytes: file.size > maxBytes ? undefined : await file.arrayBuffer() };
}
