import { launch, press, type } from '../support/app';
import { control, type WriteRow } from '../support/write-rows';

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

export const rows: WriteRow[] = [
  {
    route: 'POST /moderation/pulse/import',
    as: 'moderator',
    async open({ me }) {
      await launch({ as: me, path: 'moderation/pulse/import' });
      await type('Or paste cells', await me.ok('GET /moderation/pulse/template.csv'));
      await press('button', 'Preview');
      const reach = control('button', 'Schedule 3 questions');
      // The preview is a call to the same route.
      await reach();
      return reach;
    },
  },
  {
    route: 'PUT /moderation/pulse/:id/question',
    as: 'moderator',
    async open({ me }) {
      const { id } = await me.publishPulse({ pulseAt: inDays(2) });
      await launch({ as: me, path: `moderation/pulse/reword/${id}` });
      await type('Question', 'What do you drink at night?');
      return control('button', 'Save changes');
    },
  },
];
