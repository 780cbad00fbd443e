import {statSync} from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  readProjectFile,
  runCommand,
} from './projectFiles';

const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const outputDirectory = createTemporaryDirectory();

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  let sources;

  beforeAll(() => {
    runCommand('node_modules/.bin/react-native', [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const sourceMap = JSON.parse(readProjectFile(`${bundlePath}.map`));
    sources = sourceMap.sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  });

  it('compiles to Hermes bytecode', () => {
    runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath]);
    expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(0);
  });

  it('contains the app and its native adapters', () => {
    expect(sources).toContain('App.tsx');
    expect(sources).toContain('src/platform/native/createNativePlatform.ts');
  });

  it('contains no dev tooling, test or server code', () => {
    const excludedPattern =
      /^(dev|e2e|server|benchmarks|scripts|__tests__)\/|node_modules\/(react-native-web|react-dom|leaflet)\//;
    expect(sources.filter(source => excludedPattern.test(source))).toEqual([]);
  });

  it('contains no Node.js build of a network library', () => {
    const nodeBuildPattern = /\.node\.js$|axios\/dist\/node\/|node_modules\/ws\//;
    expect(sources.filter(source => nodeBuildPattern.test(source))).toEqual([]);
  });
});
