import { launch, press, type } from '../support/app';
import { pickFromSheets } from '../support/sheet';
import { confirmed, control, type WriteRow } from '../support/write-rows';

/** Opens the comments of a topic that has one, which is mine. */
async function openComments(me, { liked = false } = {}) {
  const topic = await me.publish();
  const comment = await me.comment(topic);
  if (liked) await me.ok('POST /comments/:id/like', comment);
  await launch({ as: me, path: `topic/${topic.id}/comments` });
}

export const rows: WriteRow[] = [
  {
    route: 'POST /topics/:id/comments',
    async open({ me }) {
      await openComments(me);
      await type('Your comment', 'Coffee, surely');
      return control('button', /^Comment$/);
    },
  },
  {
    route: 'POST /comments/:id/like',
    resumes: true,
    async open({ me }) {
      await openComments(me);
      return control('button', /^Like/);
    },
  },
  {
    route: 'DELETE /comments/:id/like',
    resumes: true,
    async open({ me }) {
      await openComments(me, { liked: true });
      return control('button', /^Unlike/);
    },
  },
  {
    route: 'DELETE /comments/:id',
    async open({ me }) {
      await openComments(me);
      return confirmed(
        () => pickFromSheets(() => press('button', 'More actions'), 'Delete'),
        'Delete',
      );
    },
  },
];

export const unprompted = {
  'POST /activity/read': 'activity.test.tsx',
  'POST /notifications/sync': 'notifications.test.tsx',
};
