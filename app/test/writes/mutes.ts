import { launch, type } from '../support/app';
import { control, type WriteRow } from '../support/write-rows';

export const rows: WriteRow[] = [
  {
    route: 'POST /mutes',
    from: 'a keyword',
    async open({ me }) {
      await launch({ as: me, path: 'mutes' });
      await type('Keyword', 'pizza');
      return control('button', 'Mute keyword');
    },
  },
  {
    route: 'POST /mutes',
    from: 'a category',
    async open({ me }) {
      await launch({ as: me, path: 'mutes' });
      return control('checkbox', 'Sports');
    },
  },
  {
    route: 'DELETE /mutes/:id',
    async open({ me }) {
      await me.ok('POST /mutes', { kind: 'keyword', value: 'pizza' });
      await launch({ as: me, path: 'mutes' });
      return control('button', /Remove .?pizza/);
    },
  },
];
