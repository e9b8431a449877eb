import { api } from '~/lib/http/api';
import { endSession } from '~/store/session';

export function signOut(): void {
  // The device forgets the token even if the server cannot be told.
  api('POST /auth/signout', {}).catch(() => undefined);
  endSession();
}

export async function deleteAccount(): Promise<void> {
  await api('DELETE /me', {});
  endSession();
}
