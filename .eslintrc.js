const NATIVE_SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@pitchloom/billing',
  '@pitchloom/system',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket',
];

/** The directories of src/ from the top layer to the bottom. None imports from a layer above. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'contexts'],
  ['services', 'reducers'],
  ['music'],
  ['model'],
];

const TOOLING_PATTERN = {
  group: ['**/dev/**', '**/test/**', 'node:*'],
  message: 'App code does not import tooling or Node modules.',
};
const PLATFORM_PATTERN = {
  group: [...NATIVE_SERVICE_LIBRARIES, '**/platform/**'],
  message: 'Only src/platform imports a native service, and only index.js imports src/platform.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'App code does not test for the browser.' },
      ],
    },
  };
}

const layerOverrides = LAYERS.slice(1).map((directories, index) =>
  restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      TOOLING_PATTERN,
      PLATFORM_PATTERN,
      {
        group: LAYERS.slice(0, index + 1).flatMap(layer => layer.map(name => `**/${name}/**`)),
        message: 'Imports run downward: screens, components, services, music, model.',
      },
    ],
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '**/nitrogen/', 'android/', 'ios/', 'vendor/'],
  parserOptions: { ecmaVersion: 'latest' },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-void': 'off',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    restrictImports(['src/**'], [TOOLING_PATTERN, PLATFORM_PATTERN]),
    restrictImports(['src/platform/**', 'modules/*/src/**'], [TOOLING_PATTERN]),
    ...layerOverrides,
    {
      files: ['dev/**', 'scripts/**', 'bench/**', 'test/**', 'modules/*/scripts/**'],
      env: { node: true, browser: true, jest: true, es2022: true },
    },
    { files: ['*.mjs'], parserOptions: { sourceType: 'module' } },
  ],
};
