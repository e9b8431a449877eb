import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const bothDatabases = 'server/test/{api,faults}/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('server/src', import.meta.url)) } },
  test: {
    // A worker keeps its modules and its PGlite from file to file. So use `vi.spyOn`, not `vi.mock`.
    isolate: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'embedded',
          include: [
            'contract/test/**/*.test.ts',
            bothDatabases,
            'server/test/embedded/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [bothDatabases, 'server/test/postgres/**/*.test.ts'],
          globalSetup: 'server/test/support/postgres-setup.ts',
        },
      },
    ],
  },
});
