const reactNativePreset = require('@react-native/jest-preset');

// Packages that publish untranspiled code or ES modules for React Native.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@bugsnag/react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-error-boundary',
  'uuid',
];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.cjs'],
    testPathIgnorePatterns: ['\\.integration\\.test\\.ts$'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('ios', ['<rootDir>/__tests__/**/*.test.{ts,tsx}']),
    createAppProject('android', [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/platform/**/*.test.ts',
    ]),
    '<rootDir>/contract',
    '<rootDir>/server',
    '<rootDir>/dev',
    '<rootDir>/__tests__/jest.integration.config.mjs',
  ],
};
