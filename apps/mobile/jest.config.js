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

function createProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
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
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// expo/fetch needs a native module; msw intercepts Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};
