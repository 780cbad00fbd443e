import serverConfig from '../server/jest.config.js';

// Runs the app's store in Node against the real server.
export default {
  ...serverConfig,
  displayName: 'integration',
  testMatch: ['**/*.integration.test.ts'],
};
