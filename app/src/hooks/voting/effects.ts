import type { Subject } from '~/hooks/session';
import { setSelection } from '~/store/selections';

export const votingSubject: Subject = {
  effects: ({ events }) => [events.on('voted', ({ id }) => setSelection(id, []))],
};
