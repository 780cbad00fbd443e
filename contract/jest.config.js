export default {
  displayName: 'contract',
  testMatch: ['**/*.test.ts'],
  transform: {'\\.ts$': '@swc/jest'},
};
