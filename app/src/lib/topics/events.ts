import type { Topic } from '@live-topic-voting/contract';
import { createListeners } from '~/lib/listeners';

/** My ballot on a topic is now known to be counted, whether it was cast here or on another device. */
export const ballotCounted = createListeners<Topic>();
