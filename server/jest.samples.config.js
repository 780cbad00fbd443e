import serverConfig from './jest.config.js';

if (!process.env.SAMPLE_DATA_DIRECTORY) {
  throw new Error('SAMPLE_DATA_DIRECTORY must be the directory that contains photos/ and osm/');
}

export default {
  ...serverConfig,
  displayName: 'samples',
  testMatch: ['**/*.samples.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout: 60_000,
};
