import serverConfig from './jest.config.js';

// Tests of real server processes, which take minutes.
export default {
  ...serverConfig,
  displayName: 'system',
  testMatch: ['<rootDir>/__tests__/system/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 300_000,
};
