import type { muteRoutes } from '@live-topic-voting/contract';
import { addMute, listMutes, removeMute } from '~/services/filters/mutes';
import { wholeList, type Controllers } from './controller';

export const muteControllers: Controllers<typeof muteRoutes> = {
  'GET /mutes': ({ context, caller }) => wholeList(listMutes(context, caller)),
  'POST /mutes': ({ context, caller, input }) => addMute(context, caller, input),
  'DELETE /mutes/:id': ({ context, caller, input }) => removeMute(context, caller, input.id),
};
