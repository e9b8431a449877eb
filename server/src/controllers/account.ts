import type { accountRoutes } from '@live-topic-voting/contract';
import { requestDeletion } from '~/services/accounts/deletion';
import { exportMember } from '~/services/export/export-member';
import { changeSettings, settingsOf } from '~/services/accounts/settings';
import type { Controllers } from './controller';

export const accountControllers: Controllers<typeof accountRoutes> = {
  'GET /settings': ({ context, caller }) => settingsOf(context.db, caller.id),
  'PUT /settings': ({ context, caller, input }) => changeSettings(context.db, caller.id, input),
  'GET /me/export': ({ context, caller }) => exportMember(context, caller),
  'DELETE /me': ({ context, caller, input }) => requestDeletion(context, caller, input),
};
