import { userSchema, type SignedIn, type User } from '@live-topic-voting/contract';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { secretStorage } from '~/lib/secret-storage';
import { persistedStore } from './persisted';

const sessionSchema = z.object({
  token: z.string().nullable(),
  user: userSchema.nullable(),
  /** Whose drafts the device holds. It outlasts an expired token, so that they can carry on. */
  ownerId: z.string().nullable(),
});

const nobody = { token: null, user: null, ownerId: null };

export const useSession = persistedStore('session', sessionSchema, nobody, secretStorage);

/** Null for a guest. */
export function useUser(): User | null {
  return useSession(({ user }) => user);
}

export function startSession({ token, user }: SignedIn): void {
  useSession.setState({ token, user, ownerId: user.id });
}

/** Takes the server's word on the member's role and suspension, unless they have since left. */
export function refreshUser(user: User): void {
  const held = useSession.getState().user;
  if (held?.id === user.id && !shallow(held, user)) useSession.setState({ user });
}

/** The server no longer accepts the token. */
export function expireSession(): void {
  useSession.setState({ token: null, user: null });
}

export function endSession(): void {
  useSession.setState(nobody);
}

/** Calls `listener` with whoever was there before, on each sign-in, sign-out and expiry. */
export function whenUserChanges(listener: (before: User | null) => void): () => void {
  return useSession.subscribe(({ user }, before) => {
    if (user?.id !== before.user?.id) listener(before.user);
  });
}

/** Calls `forget` when a member signs out or another takes their place. */
export function whenMemberLeaves(forget: () => void): () => void {
  return useSession.subscribe(({ ownerId }, before) => {
    if (before.ownerId !== null && ownerId !== before.ownerId) forget();
  });
}
