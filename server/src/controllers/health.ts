import type { healthRoutes } from '@live-topic-voting/contract';
import type { Controllers } from './controller';

export const healthControllers: Controllers<typeof healthRoutes> = {
  'GET /health': async ({ context }) => {
    await context.db.execute('select 1');
    return { status: 'ok', now: context.clock.now().toISOString() };
  },
};
