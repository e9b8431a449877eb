// The linter refuses what docs/architecture.md says it does, however the path is spelt.
import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  overrideConfig: tseslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-'),
});

const from = (path: string, names = '*') => `export ${names} from '${path}';`;

test.each([
  ['server/src/lib', from('../services/topics/visibility')],
  ['server/src/lib', from('~/controllers/topics')],
  ['server/src/services', from('../jobs/scheduler')],
  ['server/src/lib/db/backfills', from('../schema')],
  ['contract/src', from('../../server/src/lib/bus')],
  ['app/src/lib', from('../store/settings')],
  ['app/src/store', from('~/hooks/write')],
  ['app/src/hooks/feed', from('../archive/queries')],
  ['app/src/hooks/feed', from('@tanstack/react-query', '{ useMutation }')],
  ['app/src/hooks/feed', 'while (start()) stop();'],
  ['app/src/views/components', from('../scenes/home')],
  ['app/src/views/components', from('../../lib/http/transport')],
  ['app/src/views/components', from('@tanstack/react-query', '{ useQueries }')],
])('%s may not hold %s', async (folder, code) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${folder}/example.ts` });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual([expect.stringContaining('no-restricted-')]);
});
