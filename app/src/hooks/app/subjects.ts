import { accountSubject } from '~/hooks/account/effects';
import { activitySubject } from '~/hooks/activity/effects';
import { archiveSubject } from '~/hooks/archive/effects';
import { blocksSubject } from '~/hooks/blocks/effects';
import { commentsSubject } from '~/hooks/comments/effects';
import { communitySubject } from '~/hooks/community/effects';
import { feedSubject } from '~/hooks/feed/effects';
import { moderationSubject } from '~/hooks/moderation/effects';
import { mutesSubject } from '~/hooks/mutes/effects';
import { myTopicsSubject } from '~/hooks/my-topics/effects';
import { notificationsSubject } from '~/hooks/notifications/effects';
import { pastPulseSubject } from '~/hooks/past-pulse/effects';
import { pulseScheduleSubject } from '~/hooks/pulse-schedule/effects';
import { pulseSubject } from '~/hooks/pulse/effects';
import { reportsSubject } from '~/hooks/reports/effects';
import type { Subject } from '~/hooks/session';
import { topicsSubject } from '~/hooks/topics/effects';
import { votingSubject } from '~/hooks/voting/effects';

export const subjects: Subject[] = [
  accountSubject,
  activitySubject,
  archiveSubject,
  blocksSubject,
  commentsSubject,
  communitySubject,
  feedSubject,
  moderationSubject,
  mutesSubject,
  myTopicsSubject,
  notificationsSubject,
  pastPulseSubject,
  pulseScheduleSubject,
  pulseSubject,
  reportsSubject,
  topicsSubject,
  votingSubject,
];
