import {writeFileSync} from 'node:fs';
import {createTemporaryDirectory, readProjectFile, runCommand} from './projectFiles';

const directory = createTemporaryDirectory();

function checkSettingsFile(platform, filePath) {
  return runCommand('node', ['--import=tsx', 'scripts/checkBuildSettings.ts', platform, filePath]);
}

function checkExampleSettings(platform, extraLine) {
  const filePath = `${directory}/.env.debug`;
  const lines = [readProjectFile('.env.example'), 'GOOGLE_MAPS_ANDROID_API_KEY=key', extraLine];
  writeFileSync(filePath, lines.join('\n'));
  return checkSettingsFile(platform, filePath);
}

it("accepts .env.example once it has the platform's Maps key", () => {
  expect(checkExampleSettings('android', '')).toBe('');
  expect(() => checkExampleSettings('ios', '')).toThrow('GOOGLE_MAPS_IOS_API_KEY is required');
});

it.each([
  ['DATABASE_URL=postgres://localhost/nowish', 'Unrecognized key: "DATABASE_URL"'],
  ['API_URL=http://nowish.example', 'API_URL must be an https:// origin'],
  ['\tBUILD_NUMBER=2', 'BUILD_NUMBER must start its line'],
  ['BUILD_NUMBER=1.5', 'BUILD_NUMBER must be a positive integer'],
])('rejects %s', (line, expectedMessage) => {
  expect(() => checkExampleSettings('android', line)).toThrow(expectedMessage);
});

it('rejects a missing file', () => {
  expect(() => checkSettingsFile('ios', `${directory}/.env.release`)).toThrow('is missing');
});
