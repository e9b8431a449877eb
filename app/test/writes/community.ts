import { launch, press, type } from '../support/app';
import { pickFromSheets } from '../support/sheet';
import { confirmed, control, type WriteRow } from '../support/write-rows';

const as = 'moderator';

/** A form of the community's settings with one field filled in. */
function form(page: string, label: string, text: string, button: string): WriteRow['open'] {
  return async ({ me }) => {
    await launch({ as: me, path: `moderation/community/${page}` });
    await type(label, text);
    return control('button', button);
  };
}

export const rows: WriteRow[] = [
  {
    route: 'PUT /moderation/community',
    from: 'Name and rules',
    as,
    open: form('about', 'Name', 'Hill School', 'Save changes'),
  },
  {
    route: 'PUT /moderation/community',
    from: 'held words',
    as,
    open: form('held-words', 'Words or phrases', 'casino', 'Hold these words'),
  },
  {
    route: 'PUT /moderation/community',
    from: 'email domains',
    as,
    open: form('domains', 'Email domains', 'school.example', 'Allow these domains'),
  },
  {
    route: 'POST /moderation/categories',
    as,
    open: form('categories', 'New category', 'Clubs', 'Add category'),
  },
  {
    route: 'PUT /moderation/categories/:categoryId',
    from: 'an arrow',
    as,
    async open({ me }) {
      await launch({ as: me, path: 'moderation/community/categories' });
      return control('button', 'Move Music up');
    },
  },
  {
    route: 'PUT /moderation/categories/:categoryId',
    from: 'Rename',
    as,
    async open({ me }) {
      await launch({ as: me, path: 'moderation/community/categories' });
      await pickFromSheets(() => press('button', 'More for Music'), 'Rename');
      await type('New name for Music', 'Choir');
      return control('button', 'Rename');
    },
  },
  {
    route: 'POST /moderation/moderators',
    as,
    async open(stage) {
      await stage.server.member('deputy');
      return form('moderators', 'Handle', 'deputy', 'Appoint as moderator')(stage);
    },
  },
  {
    route: 'DELETE /moderation/moderators/:userId',
    as,
    async open({ me, server }) {
      await server.member('deputy');
      await me.ok('POST /moderation/moderators', { handle: 'deputy' });
      await launch({ as: me, path: 'moderation/community/moderators' });
      return confirmed('Remove deputy', 'Remove');
    },
  },
];
