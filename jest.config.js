const IGNORED_PATHS = [
  '/node_modules/',
  '<rootDir>/server/',
  '<rootDir>/test/e2e/',
];
const PURE_TESTS = '<rootDir>/(data|utils|models)/.*\\.test\\.ts$';

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'uuid',
  'fast-check',
  'pure-rand',
];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

function createPlatformProject(platform, testPattern) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
    testMatch: [testPattern],
    testPathIgnorePatterns: [...IGNORED_PATHS, PURE_TESTS],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...common,
      displayName: 'rules',
      testMatch: ['<rootDir>/{data,utils,models}/**/*.test.ts'],
    },
    createPlatformProject('ios', '**/*.test.{ts,tsx}'),
    createPlatformProject('android', '**/*.test.tsx'),
  ],
};
