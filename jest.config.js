const untranspiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  '@hookform',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
  'uuid',
  'ensure-string',
  '@exodus/bytes',
];

process.env.TZ = 'America/Chicago';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // The first render in a file loads React Native's modules, which is slow on a cold cache.
  testTimeout: 60_000,
};
