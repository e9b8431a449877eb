import { userSchema, type User } from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';
import { secretStorage } from '~/lib/secret-storage';

const credentialsSchema = z.object({
  token: z.string().nullable(),
  user: userSchema.nullable(),
  /** The server has refused the token. The member's screens wait behind Sign-in. */
  ended: z.boolean(),
  /** A request to delete the account was sent, and its outcome is not known yet. */
  deletionAsked: z.boolean(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const guest: Credentials = { token: null, user: null, ended: false, deletionAsked: false };

export const useCredentials = persistedStore('session', credentialsSchema, guest, {
  storage: secretStorage,
  migrations: [
    // Of a member whose token was refused, version 0 kept only the id, as the owner of the drafts.
    ({ ownerId, ...stored }) =>
      stored.user || !ownerId
        ? stored
        : { user: { id: ownerId, handle: '', role: 'member', status: 'active' }, ended: true },
  ],
});

/** Tokens that were signed out of here, and that the server has yet to be told of. */
export const useAbandonedTokens = persistedStore(
  'abandoned-tokens',
  z.object({ tokens: z.array(z.string()) }),
  { tokens: [] },
  { storage: secretStorage },
);

/** Null for a guest. */
export function useUser(): User | null {
  return useCredentials(({ user }) => user);
}

export function isSignedIn({ token, ended }: Credentials = useCredentials.getState()): boolean {
  return token !== null && !ended;
}

export function noteTokenRefused(): void {
  useCredentials.setState({ ended: true });
}

/** Takes the server's word on the member's role and suspension, unless they have since left. */
export function refreshUser(user: User): void {
  const held = useCredentials.getState().user;
  if (held?.id === user.id && JSON.stringify(held) !== JSON.stringify(user))
    useCredentials.setState({ user });
}
