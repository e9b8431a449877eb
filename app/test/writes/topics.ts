import { launch, press } from '../support/app';
import { confirmed, control, type WriteRow } from '../support/write-rows';

export const rows: WriteRow[] = [
  {
    route: 'POST /topics/:id/votes',
    async open({ me }) {
      await launch({ as: me, path: `topic/${(await me.publish()).id}` });
      await press('radio', 'Tea');
      return control('button', 'Vote');
    },
  },
  {
    route: 'POST /topics/:id/close',
    async open({ me }) {
      await launch({ as: me, path: `topic/${(await me.publish()).id}` });
      return confirmed('Close early', 'Close now');
    },
  },
  {
    route: 'POST /saves',
    resumes: true,
    async open({ me }) {
      await launch({ as: me, path: `topic/${(await me.publish()).id}` });
      return control('button', 'Save');
    },
  },
  {
    route: 'DELETE /saves/:topicId',
    resumes: true,
    async open({ me }) {
      await me.save(await me.publish());
      await launch({ as: me, path: 'archive' });
      await press('tab', 'Saved');
      return control('button', 'Unsave');
    },
  },
];
