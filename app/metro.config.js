const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');

const config = getDefaultConfig(__dirname);

const filesUnder = (folder) =>
  readdirSync(resolve(__dirname, folder), { recursive: true }).map((name) =>
    resolve(__dirname, folder, name),
  );

// On the web, a library's modules run when first used, which takes a tenth off the start. Ours run
// at once: as they load, they read stored state and enlist for sign-out's wipe. Phones keep Expo's
// default, which is the order that Jest tests.
config.transformer.getTransformOptions = async (_entries, { platform }) => {
  const ours = [resolve(__dirname, 'index.ts'), ...['src', '../contract/src'].flatMap(filesUnder)];
  const blockList = Object.fromEntries(ours.map((path) => [path, true]));
  return {
    transform: {
      experimentalImportSupport: true,
      inlineRequires: platform === 'web' && { blockList },
    },
  };
};

module.exports = config;
