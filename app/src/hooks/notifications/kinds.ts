import type { MemberNotification, Settings } from '@live-topic-voting/contract';
import type { TFunction } from 'i18next';
import type { PushKind, PushMessage } from '~/lib/push/push-service';

export const toggleOf = {
  pulse: 'notifyPulse',
  reply: 'notifyReplies',
  closing: 'notifyClosing',
} as const satisfies Record<PushKind, keyof Settings>;

export function kindLabels(t: TFunction): Record<PushKind, string> {
  return { pulse: t('Pulse'), reply: t('Replies'), closing: t('Topics closing') };
}

/**
 * The words are fixed days ahead, so they must hold if the question is then withdrawn or answered
 * elsewhere, or the topic closes early.
 */
export function messageFor(
  t: TFunction,
  { id, kind, topic, commentId }: MemberNotification,
): PushMessage {
  const titles = {
    pulse: t('Time for Pulse'),
    reply: t('Someone replied to your comment'),
    closing: t('Final results within the hour'),
  };
  return {
    id,
    kind,
    topicId: topic?.id ?? null,
    commentId,
    title: titles[kind],
    body: topic?.title ?? t('Take a moment to check for new questions.'),
  };
}
