import type { Subject } from '~/hooks/session';
import { mutesQuery } from './queries';

export const mutesSubject: Subject = { cached: [mutesQuery] };
