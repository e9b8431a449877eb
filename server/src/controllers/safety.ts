import type { safetyRoutes } from '@live-topic-voting/contract';
import { addBlock, listBlocks, removeBlock } from '~/services/filters/blocks';
import { listReported } from '~/services/filters/reported';
import { deleteTopic } from '~/services/topics/delete-topic';
import { wholeList, type Controllers } from './controller';

export const safetyControllers: Controllers<typeof safetyRoutes> = {
  'GET /blocks': ({ context, caller }) => wholeList(listBlocks(context, caller)),
  'POST /blocks': ({ context, caller, input }) => addBlock(context, caller, input.userId),
  'DELETE /blocks/:userId': ({ context, caller, input }) =>
    removeBlock(context, caller, input.userId),
  'GET /me/reported': ({ context, caller }) => wholeList(listReported(context, caller)),
  'DELETE /topics/:id': ({ context, caller, input }) => deleteTopic(context, caller, input.id),
};
