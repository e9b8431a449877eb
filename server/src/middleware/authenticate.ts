import type { Access } from '@live-topic-voting/contract';
import type { Request } from 'express';
import type { Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';
import type { Viewer } from '~/services/accounts/member';
import { ownsCommunity } from '~/services/accounts/role';
import { memberOfSession } from '~/services/accounts/sessions';

export function bearerToken({ headers }: Request): string | undefined {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Who is calling, once it is settled that they may. */
export async function authenticate(
  context: Context,
  request: Request,
  access: Access,
): Promise<Viewer> {
  const token = bearerToken(request);
  if (access === 'public' || (access === 'guest' && !token)) return null;

  const member = token && (await memberOfSession(context, digest(token)));
  if (!member) throw new Refusal('sign_in_required');
  if (access === 'guest' || access === 'member') return member;
  if (access !== 'active' && member.role !== 'moderator') throw new Refusal('moderators_only');
  if (member.status !== 'active') throw new Refusal('suspended');
  if (access === 'owner' && !(await ownsCommunity(context, member)))
    throw new Refusal('owners_only');
  return member;
}
