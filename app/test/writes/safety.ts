import { launch, press } from '../support/app';
import { pickFromSheets } from '../support/sheet';
import { confirmed, control, type WriteRow } from '../support/write-rows';

const fromSheet = (choice: string) => () =>
  pickFromSheets(() => press('button', 'More actions'), choice);

export const rows: WriteRow[] = [
  {
    route: 'POST /reports',
    async open({ me, server }) {
      const { id } = await (await server.member()).publish();
      await launch({ as: me, path: `report/topic/${id}?reason=spam` });
      return control('button', 'Send report');
    },
  },
  {
    route: 'POST /blocks',
    async open({ me, server }) {
      await launch({ as: me, path: `topic/${(await (await server.member('pest')).publish()).id}` });
      return confirmed(fromSheet('Block pest'), 'Block');
    },
  },
  {
    route: 'DELETE /blocks/:userId',
    async open({ me, server }) {
      const { authorId } = await (await server.member()).publish();
      await me.ok('POST /blocks', { userId: authorId });
      await launch({ as: me, path: 'blocks' });
      return control('button', /^Unblock/);
    },
  },
  {
    route: 'DELETE /topics/:id',
    async open({ me }) {
      await launch({ as: me, path: `topic/${(await me.publish()).id}` });
      return confirmed(fromSheet('Delete topic'), 'Delete');
    },
  },
  {
    route: 'DELETE /topics/:id',
    from: 'Activity, while it is hidden',
    async open({ me, server }) {
      const target = { targetType: 'topic', targetId: (await me.publish()).id };
      await (await server.member('moderator')).ok('POST /moderation/hide', target);
      await launch({ as: me, path: 'activity' });
      return confirmed('Delete', 'Delete');
    },
  },
];
