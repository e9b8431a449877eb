import { navigationRef } from '~/lib/nav/navigation-ref';
import { showFirstWaiting } from '~/store/pulse-position';
import type { PushMessage } from '~/lib/push/push-service';

/** Whether the member is already looking at what the message is about. */
export function isOnScreen({ kind, topicId }: PushMessage): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (kind === 'pulse') return route?.name === 'Pulse';
  // In Comments the reply may be out of sight, so it is still worth telling there.
  if (kind === 'reply') return route?.name === 'Activity';
  const shown = route?.params as { id?: string } | undefined;
  return route?.name === 'Topic' && shown?.id === topicId;
}

function goTo({ kind, topicId, commentId }: PushMessage): void {
  if (topicId === null) {
    showFirstWaiting();
    navigationRef.navigate('Tabs', { screen: 'Pulse' }, { pop: true });
  } else if (kind === 'reply') navigationRef.navigate('Comments', { topicId, commentId });
  else navigationRef.navigate('Topic', { id: topicId });
}

/** Opens Pulse, the comments or the topic. From a cold start it waits for the first screen. */
export function openDestination(message: PushMessage): void {
  if (navigationRef.isReady()) return goTo(message);
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    goTo(message);
  });
}
