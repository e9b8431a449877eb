// The app's wiring, as docs/architecture.md describes it. Plain JavaScript, because ESLint loads it.
import { readdirSync } from 'node:fs';

const source = 'app/src';

/** Each may import only from those after it. */
const layers = ['views/router', 'views/scenes', 'views/components', 'hooks', 'store', 'lib'];

/** Folders of `hooks` that every subject builds on. */
const sharedHooks = ['app', 'cache', 'session', 'topics', 'write'];

const subjects = readdirSync(new URL(`../../${source}/hooks`, import.meta.url), {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory() && !sharedHooks.includes(entry.name))
  .map(({ name }) => name);

/** @type {(folders: string[]) => string[]} */
const inSource = (folders) => folders.map((folder) => `${source}/${folder}`);

const zones = [
  ...layers.slice(1).map((layer, above) => ({
    target: inSource([layer]),
    from: inSource(layers.slice(0, above + 1)),
    message: `Imports run one way: ${layers.join(' → ')}.`,
  })),
  ...subjects.map((subject) => ({
    target: inSource([
      'views',
      ...[...subjects, ...sharedHooks]
        .filter((other) => other !== subject && other !== 'app')
        .map((other) => `hooks/${other}`),
    ]),
    from: inSource([`hooks/${subject}/queries.ts`, `hooks/${subject}/effects.ts`]),
    message: 'Only a subject touches its own queries. Use its hooks, or emit an event.',
  })),
  {
    target: inSource(['views']),
    from: inSource(['lib/http/api.ts', 'lib/http/transport.ts', 'hooks/write/checked-call.ts']),
    message: 'A screen calls the server through its subject’s hooks.',
  },
];

export const missingSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
];

const runsOnImport = {
  selector: 'Program > :statement:not(:declaration)',
  message: 'Nothing runs on import. Put it in a subject’s effects, or in startApp.',
};

/** @type {(restriction: object) => import('eslint').Linter.RulesRecord} */
const restrictReactQuery = (restriction) => ({
  'no-restricted-imports': [
    'error',
    { paths: [{ name: '@tanstack/react-query', ...restriction }] },
  ],
});

/** @type {import('eslint').Linter.Config[]} */
export const appWiring = [
  {
    files: [`${source}/**`],
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      ...restrictReactQuery({
        importNames: ['useMutation'],
        message: 'Every write runs through useWrite.',
      }),
    },
  },
  {
    files: [`${source}/**`],
    // These prepare the JavaScript engine.
    ignores: inSource(['lib/runtime.ts', 'lib/polyfills.ts']),
    rules: { 'no-restricted-syntax': ['error', ...missingSyntax, runsOnImport] },
  },
  {
    files: [`${source}/views/**`],
    rules: restrictReactQuery({
      allowTypeImports: true,
      message: 'A screen reads and writes through its subject’s hooks.',
    }),
  },
];
