const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'marked',
  'github-slugger',
  '@jsamr',
  'msw',
  '@mswjs',
  '@open-draft',
  'until-async',
  'rettime',
];

/** Reading a global is slow in Jest's sandbox, and React reads these for every element. */
const FREQUENT_GLOBALS = ['Array', 'Error', 'Math', 'Object', 'Reflect'];

function createProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// expo/fetch needs a native module; msw intercepts Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';
// Workers inherit this. Rendering allocates mostly short-lived objects.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a worker's first test also compiles the modules that it uses.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};
