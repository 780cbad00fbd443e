import {XMLParser} from 'fast-xml-parser';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the paths under `directory`, relative to it. */
export function listProjectFiles(directory) {
  return readdirSync(path.resolve(PROJECT_DIRECTORY, directory), {recursive: true});
}

/** Throws on malformed XML. Each element is an array, and attributes lose their namespace prefix. */
export function parseXmlFile(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readProjectFile(filePath), true);
}

/** Returns the command's standard output, and throws when its exit status is not 0. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    // Jest sets NODE_ENV to `test`, which changes Babel's output.
    env: {...process.env, NODE_ENV: 'production'},
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is deleted after the test file has run. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nowish-native-'));
  afterAll(() => rmSync(directory, {recursive: true}));
  return directory;
}
