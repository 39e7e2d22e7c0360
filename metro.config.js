const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Babel inlines these variables, so a change to one must invalidate Metro's cache.
const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith('HOODPIN_'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion: JSON.stringify(buildSettings),
});
