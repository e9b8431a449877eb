import type { RequestOf } from '@live-topic-voting/contract';
import type { Session } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { hasCode, isRefusal } from '~/lib/http/api-error';
import { i18n } from '~/lib/i18n';
import { showToast } from '~/lib/toast';
import { signOut } from '~/store/change-account';
import { noteTokenRefused, useCredentials } from '~/store/credentials';

export const deletionKey = ['delete-account'];

export function isDeleting({ queryClient }: Session): boolean {
  return queryClient.isMutating({ mutationKey: deletionKey }) > 0;
}

/** Deleting ends every sign-in. So once it has been asked for, a refused token is the confirmation. */
export function finishDeletionIfConfirmed(): void {
  const { ended, deletionAsked } = useCredentials.getState();
  if (!ended || !deletionAsked) return;
  signOut();
  showToast(i18n.t('Your account will be removed within 30 days'));
}

/** For after a lost reply. If this cannot tell either, the next call that reaches the server does. */
function stillAnswers(): Promise<boolean> {
  return api('GET /me', {}).then(
    () => true,
    () => false,
  );
}

export async function requestDeletion(
  input: RequestOf<'DELETE /me'>,
  session: Session,
): Promise<void> {
  const token = useCredentials.getState().token ?? undefined;
  useCredentials.setState({ deletionAsked: true });
  try {
    await api('DELETE /me', input, { token });
    if (!session.ended) noteTokenRefused();
  } catch (error) {
    if (session.ended) return;
    if (hasCode(error, 'sign_in_required')) noteTokenRefused();
    if (isRefusal(error) || (await stillAnswers()))
      useCredentials.setState({ deletionAsked: false });
    throw error;
  } finally {
    if (!session.ended) finishDeletionIfConfirmed();
  }
}
