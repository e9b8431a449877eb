import type { RequestOf } from '@live-topic-voting/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { handOverFile } from '~/lib/share/file';
import { deletionKey, requestDeletion } from './deletion';
import { syncAccount } from './sync';

/** Hands the member a file of everything that the server holds about them. */
export function useExport(): Write {
  return useWrite({
    async send(_, session) {
      const json = JSON.stringify(await api('GET /me/export', {}), null, 2);
      if (!session.ended) await handOverFile('live-topic-voting-export', 'json', json);
    },
  });
}

export function useDeleteAccount(): Write<RequestOf<'DELETE /me'>> {
  return useWrite({ key: deletionKey, send: requestDeletion });
}

/** For a screen that shows the account's settings, role or suspension. */
export function useAccountSyncOnFocus(): void {
  const session = useSession();
  useFocusEffect(useCallback(() => syncAccount(session), [session]));
}
