import {fileURLToPath} from 'node:url';

// Packages that publish only ES modules, which Jest loads once they are compiled to CommonJS.
const ESM_PACKAGES = [
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
  'osm-pbf-parser-node',
];

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

export default {
  displayName: 'server',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/__tests__/system/', '\\.samples\\.test\\.ts$'],
  transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  resolver: resolvePath('__tests__/support/resolver.cjs'),
  setupFilesAfterEnv: [resolvePath('../jest.setup.cjs')],
  globalSetup: resolvePath('__tests__/support/globalSetup.ts'),
  globalTeardown: resolvePath('__tests__/support/globalTeardown.ts'),
};
