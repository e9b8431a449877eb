import { topicRef } from '../../../server/test/support/replies';
import { launch, press, type } from '../support/app';
import { control, type WriteRow } from '../support/write-rows';

const as = 'moderator';

export const rows: WriteRow[] = [
  {
    route: 'POST /moderation/decisions',
    from: 'the queue',
    as,
    async open({ me, server }) {
      const topic = await (await server.member()).publish();
      await me.ok('POST /reports', { ...topicRef(topic), reason: 'spam' });
      await launch({ as: me, path: 'moderation' });
      return control('button', 'Dismiss');
    },
  },
  {
    route: 'POST /moderation/decisions',
    from: 'the Suspend form',
    as,
    async open({ me, server }) {
      await launch({ as: me, path: `moderation/suspend/${(await server.member()).user.id}` });
      await type('Reason', 'Selling things');
      return control('button', 'Suspend');
    },
  },
  {
    route: 'POST /moderation/undo',
    as,
    async open({ me }) {
      await me.ok('POST /moderation/hide', topicRef(await me.publish()));
      await launch({ as: me, path: 'moderation' });
      await press('tab', 'Log');
      return control('button', 'Undo');
    },
  },
];
