import { api } from '~/lib/http/api';
import { discardHandedFiles, handOverJson } from '~/lib/share/file';
import { whenMemberLeaves } from '~/store/session';

/** Hands the member a file of everything that the server holds about them. */
export async function exportMyData(): Promise<void> {
  const data = await api('GET /me/export', {});
  await handOverJson('live-topic-voting-export.json', JSON.stringify(data, null, 2));
}

whenMemberLeaves(discardHandedFiles);
