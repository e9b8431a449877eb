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

/** Every test runs under both phones' presets, against a real server. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  moduleNameMapper: {
    '^~/(.*)$': '<rootDir>/src/$1',
    // Their Node builds, which reach the network. The presets would pick those for phones.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^ws$': inPackage('ws', 'index.js'),
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
