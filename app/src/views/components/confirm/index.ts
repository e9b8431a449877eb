import { ask } from './dialog';
import type { Question } from './question';

export { ask, ConfirmHost } from './dialog';

/** Asks before something that cannot be undone. Resolves to whether to go ahead. */
export async function confirm({
  action,
  ...question
}: Omit<Question, 'actions'> & { action: string }): Promise<boolean> {
  return (await ask({ ...question, actions: [action] })) === action;
}
