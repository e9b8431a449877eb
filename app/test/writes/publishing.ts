import { launch, press, type } from '../support/app';
import { confirmed, control, type WriteRow } from '../support/write-rows';

const publishFrom =
  (path: string) =>
  async ({ me }) => {
    await launch({ as: me, path });
    await type('Question', 'Which season is the best?');
    await type('Option A', 'Spring\nSummer');
    return control('button', 'Publish');
  };

async function openSchedule(me): Promise<void> {
  await me.publishPulse({ pulseAt: new Date(Date.now() + 48 * 3_600_000).toISOString() });
  await launch({ as: me, path: 'moderation/pulse' });
}

export const rows: WriteRow[] = [
  { route: 'POST /topics', open: publishFrom('create') },
  { route: 'POST /moderation/pulse', as: 'moderator', open: publishFrom('moderation/pulse/new') },
  {
    route: 'PUT /moderation/pulse/:id',
    as: 'moderator',
    async open({ me }) {
      await openSchedule(me);
      await press('button', 'Change time');
      return control('button', 'Save time');
    },
  },
  {
    route: 'DELETE /moderation/pulse/:id',
    as: 'moderator',
    async open({ me }) {
      await openSchedule(me);
      return confirmed('Withdraw', 'Withdraw');
    },
  },
];
