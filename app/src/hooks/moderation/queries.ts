import { defineList, defineQuery, fromRoute } from '~/hooks/cache/define';
import { perSession, type Session } from '~/hooks/session';

// None of these is stored on the device, since they hold hidden text.
const moderationKey = ['moderation'];

export const targetLists = {
  queue: defineList({
    prefix: [...moderationKey, 'queue'],
    source: fromRoute('GET /moderation/queue'),
  }),
  hidden: defineList({
    prefix: [...moderationKey, 'hidden'],
    source: fromRoute('GET /moderation/hidden'),
  }),
};

export const queueCountQuery = defineQuery({
  prefix: [...moderationKey, 'count'],
  source: fromRoute('GET /moderation/queue/count'),
});

export const suspendedList = defineList({
  prefix: [...moderationKey, 'suspended'],
  source: fromRoute('GET /moderation/suspended'),
});

export const logList = defineList({
  prefix: [...moderationKey, 'log'],
  source: fromRoute('GET /moderation/log'),
});

export const memberQuery = defineQuery({
  prefix: [...moderationKey, 'member'],
  source: fromRoute('GET /moderation/members/:userId'),
});

export const settingsQuery = defineQuery({
  prefix: [...moderationKey, 'settings'],
  source: fromRoute('GET /moderation/community'),
});

export const moderatorsQuery = defineQuery({
  prefix: [...moderationKey, 'moderators'],
  source: fromRoute('GET /moderation/moderators'),
});

/** Under a key of its own, or every report would have it counted again. */
export const usageQuery = defineQuery({
  prefix: ['usage'],
  source: fromRoute('GET /moderation/usage'),
});

const reloadsOf = perSession<{ running: Promise<void>; waiting?: Promise<void> }>(() => ({
  running: Promise.resolve(),
}));

/**
 * Resolves once what is on screen has been read again. Calls made during a reload share the next,
 * since restarting it at each would never let it finish during a wave of reports.
 */
export function reloadModeration(session: Session): Promise<void> {
  const reloads = reloadsOf(session);
  reloads.waiting ??= reloads.running.then(() => {
    reloads.waiting = undefined;
    reloads.running = session.queryClient.invalidateQueries({ queryKey: moderationKey });
    return reloads.running;
  });
  return reloads.waiting;
}
