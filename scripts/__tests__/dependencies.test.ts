import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  listProjectFiles,
  PROJECT_DIRECTORY,
  readProjectFile,
  runCommand,
} from './projectFiles';

// These have no codegen specification, and run through React Native's interop layer.
const LEGACY_MODULES = ['@notifee/react-native', 'react-native-geolocation-service'];

const nativePackages = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
  .filter(name => name !== 'react-native')
  .map(name => path.join(PROJECT_DIRECTORY, 'node_modules', name))
  .filter(directory => readdirSync(directory).some(name => /^android$|\.podspec$/.test(name)))
  .map(directory => JSON.parse(readProjectFile(`${directory}/package.json`)));
const outputDirectory = createTemporaryDirectory();

it('autolinks every native dependency on both platforms', () => {
  const {dependencies} = JSON.parse(runCommand('node_modules/.bin/react-native', ['config']));
  const linkedNames = Object.values(dependencies)
    .filter(({platforms}) => platforms.android?.packageInstance && platforms.ios?.podspecPath)
    .map(({name}) => name);
  expect(linkedNames).toEqual(nativePackages.map(({name}) => name));
});

it('has a codegen specification for every native dependency except the legacy modules', () => {
  const legacyPackages = nativePackages.filter(({codegenConfig}) => !codegenConfig);
  expect(legacyPackages.map(({name}) => name)).toEqual(LEGACY_MODULES);
});

it.each(['android', 'ios'])('generates %s code for every specification', platform => {
  const platformDirectory = path.join(outputDirectory, platform);
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${platformDirectory}`,
    '--forceOutputPath',
  ]);

  const generatedNames = listProjectFiles(platformDirectory).map(file => path.parse(file).name);
  const missingNames = nativePackages
    .filter(({codegenConfig}) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(({codegenConfig}) => codegenConfig.name)
    .filter(name => !generatedNames.includes(name));
  expect(missingNames).toEqual([]);
});

it.each(listProjectFiles('patches'))('has the version installed that %s patches', fileName => {
  const expectedNames = nativePackages.map(
    ({name, version}) => `${name.replace('/', '+')}+${version}.patch`,
  );
  expect(expectedNames).toContain(fileName);
});
