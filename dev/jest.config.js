import serverConfig from '../server/jest.config.js';

// Packages of the map that publish only ES modules.
const ESM_PACKAGES = '@mapbox|pbf|kdbush|geojson-vt';

export default {
  ...serverConfig,
  displayName: 'dev',
  modulePathIgnorePatterns: ['<rootDir>/.data'],
  transformIgnorePatterns: serverConfig.transformIgnorePatterns.map(
    pattern => `${pattern}(?!(${ESM_PACKAGES})/)`,
  ),
};
