const { dirname, join } = require('node:path');

const inPackage = (name, file) => join(dirname(require.resolve(`${name}/package.json`)), file);

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@expo',
  'expo',
  'standard-navigation',
];

const project = (platform, extensions) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: extensions.map((extension) => `<rootDir>/test/**/*.test.${extension}`),
  globalSetup: '<rootDir>/../server/test/support/start-demo-host.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  moduleNameMapper: {
    '^~/(.*)$': '<rootDir>/src/$1',
    // Their Node builds, which reach the network. The presets would pick those for phones.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^ws$': inPackage('ws', 'index.js'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

// Tests that draw screens (.tsx) run under both phones' presets, and the rest (.ts) once.
module.exports = {
  projects: [project('ios', ['ts', 'tsx']), project('android', ['tsx'])],
  testTimeout: 180_000,
};
