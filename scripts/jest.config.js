module.exports = {
  displayName: 'native',
  testMatch: ['**/*.test.ts'],
  testTimeout: 600_000,
  transform: {'\\.ts$': '@swc/jest'},
};
