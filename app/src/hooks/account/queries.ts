import { defineQuery, fromRoute } from '~/hooks/cache/define';

/** Filled by `syncUser`. It holds a suspension's terms, which are too long for secure storage. */
export const meQuery = defineQuery({ prefix: ['me'], source: fromRoute('GET /me') });
