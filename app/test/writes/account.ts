import { launch } from '../support/app';
import { confirmed, type WriteRow } from '../support/write-rows';

export const rows: WriteRow[] = [
  {
    route: 'DELETE /me',
    async open({ me }) {
      await launch({ as: me, path: 'profile' });
      return confirmed(/Delete account/, 'Delete my account');
    },
  },
];

export const unprompted = {
  'POST /auth/signout': 'sessions.test.tsx',
  'PUT /settings': 'sessions.test.tsx',
};
