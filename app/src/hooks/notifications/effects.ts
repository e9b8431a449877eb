import { closingNoticeId } from '@live-topic-voting/contract';
import type { Session, Subject } from '~/hooks/session';
import { onForeground } from '~/lib/app-state';
import { i18n } from '~/lib/i18n';
import { stopAll, type Stop } from '~/lib/listeners';
import { holdLive, onLiveMessage, onLiveResumed } from '~/lib/live';
import { pushService } from '~/lib/push/service';
import { useSettings } from '~/store/settings';
import { scheduleClosing } from './closing';
import { isOnScreen, openDestination } from './destination';
import { kindLabels, toggleOf } from './kinds';
import { askPermissionOnce, readPermission, usePushPermission } from './permission';
import { adding, removing } from './plan';
import {
  cancelTurnedOff,
  clearSchedule,
  forgetList,
  noteArrival,
  reviseSchedule,
} from './schedule';
import { startSyncing } from './syncing';

const settingsThatMatter = [...Object.values(toggleOf), 'language'] as const;

/** Each can lead to a notification, so the first of them is the time to ask for permission. */
const reasonsToAsk = ['voted', 'commentPosted', 'saveChanged'] as const;

function listenToDevice(sync: () => void): Stop {
  const listening = pushService().then((push) => {
    push.configure({ isOnScreen, channelNames: () => kindLabels(i18n.t) });
    return stopAll([
      push.onOpen(openDestination),
      push.onMessage((message) => {
        void noteArrival(message);
        if (message.kind === 'pulse') sync();
      }),
    ]);
  });
  return () => void listening.then((stop) => stop());
}

function runNotifications(session: Session): Stop[] {
  const { events } = session;
  const { soon, later, stop } = startSyncing();
  const refresh = (): void => {
    void readPermission();
    soon();
  };

  const stops = [
    listenToDevice(soon),
    holdLive(),
    ...reasonsToAsk.map((event) => events.on(event, () => void askPermissionOnce())),

    // What the app can work out by itself.
    onLiveMessage('notification', ({ notification }) => void reviseSchedule(adding(notification))),
    events.on('topicClosed', ({ id }) => void reviseSchedule(removing(closingNoticeId(id)))),
    events.on('voted', (topic) => {
      if (topic.isPulse) later();
      else scheduleClosing(session, topic).catch(later);
    }),

    // What only the server can.
    onForeground(refresh),
    onLiveResumed(later),
    events.on('pulseChanged', soon),
    events.on('saveChanged', soon),
    events.on('mutesChanged', soon),
    events.on('blocksChanged', soon),
    events.on('topicDeleted', soon),
    events.on('settingsSaved', soon),
    usePushPermission.subscribe(soon),
    useSettings.subscribe((settings, before) => {
      if (!settingsThatMatter.some((name) => settings[name] !== before[name])) return;
      void cancelTurnedOff();
      soon();
    }),
    stop,
    forgetList,
  ];
  refresh();
  return stops;
}

export const notificationsSubject: Subject = {
  effects: ({ events }) => [events.on('memberLeft', () => void clearSchedule())],
  memberEffects: runNotifications,
};
