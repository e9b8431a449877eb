import type { User } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';

/** The one rule for who is a moderator: for their own session, and for the badge that others see. */
export function roleOf({ config }: Context, email: string): User['role'] {
  return config.MODERATOR_EMAILS.includes(email) ? 'moderator' : 'member';
}
