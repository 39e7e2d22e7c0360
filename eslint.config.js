const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ never imports dev/.' };
const NATIVE_IMPORTS = {
  group: ['**/platform/native/**'],
  message: 'Only entry points import native adapters. Use useServices().',
};

/** Imports point one way: screens, components and hooks, store, services, platform and utils. */
function restrictLayer(directories, higherLayers) {
  const layerImports = higherLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/(?!api/generated/limits)`,
    allowTypeImports: true,
    message: `${layer}/ is a higher layer.`,
  }));
  return {
    files: directories.map(directory => `${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, ...layerImports] },
      ],
    },
  };
}

module.exports = [
  {
    ignores: [
      'server',
      'ios',
      'android',
      'build',
      'dev/preview/dist',
      'src/services/api/generated',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      curly: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  restrictLayer(['src'], []),
  restrictLayer(['src/components', 'src/hooks'], ['screens']),
  restrictLayer(['src/store'], ['screens', 'components', 'hooks']),
  restrictLayer(['src/services'], ['screens', 'components', 'hooks', 'store']),
  restrictLayer(
    ['src/platform', 'src/utils'],
    ['screens', 'components', 'hooks', 'store', 'services'],
  ),
];
