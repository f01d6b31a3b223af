const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  'immer',
  'multipasta',
  'nanoid',
];

const commonOptions = {
  roots: ['src', 'test', 'dev', 'modules', 'scripts'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/browser/'],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '<rootDir>/test/support/SkiaEnvironment.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreens.js'],
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    },
  ],
};
