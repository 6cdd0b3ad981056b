const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.dirname(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The shared rules and the hoisted packages live above the app.
  watchFolders: [root],
  // The address is compiled in, so a changed one must not come from the cache.
  cacheVersion: process.env.KITEGEAR_SERVER_URL ?? '',
});
