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

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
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

const [plainTests, screenTests] = ['<rootDir>/test/**/*.test.ts', '<rootDir>/test/**/*.test.tsx'];
const notRaces = ['!**/*-races.test.tsx', '!**/every-write.test.tsx'];

module.exports = {
  // Pure rules and the data layer's races are the same on both phones, so they run once.
  projects: [
    project('ios', [plainTests, screenTests]),
    project('android', [screenTests, ...notRaces]),
  ],
  testTimeout: 180_000,
};
