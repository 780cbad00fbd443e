import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {PROJECT_DIRECTORY} from './paths';

const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');

/** Reads `name` from the environment, then from the root `.env`. An empty value counts as unset. */
export function readSetting(name: string): string | undefined {
  if (process.env[name]) return process.env[name];
  if (!existsSync(ENV_FILE_PATH)) return undefined;
  const fileSettings = parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) as NodeJS.Dict<string>;
  return fileSettings[name] || undefined;
}
