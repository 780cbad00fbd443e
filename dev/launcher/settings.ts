import {existsSync} from 'node:fs';
import path from 'node:path';
import {readEnvFile} from '../../server/src/envFile';
import {LaunchError} from './LaunchError';
import {DATA_DIRECTORY, PROJECT_DIRECTORY} from './paths';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_PORT = '8443';
const MAX_PORT = 65_535;
const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');

/** Reads `name` from the environment, then from the root `.env`. An empty value counts as unset. */
export function readSetting(name: string): string | undefined {
  if (process.env[name]) return process.env[name];
  if (!existsSync(ENV_FILE_PATH)) return undefined;
  return readEnvFile(ENV_FILE_PATH)[name] || undefined;
}

export function readPort(): number {
  const setting = readSetting('PORT') ?? DEFAULT_PORT;
  if (!/^\d+$/.test(setting) || Number(setting) > MAX_PORT) {
    throw new LaunchError(`PORT must be an integer in [0, ${MAX_PORT}], received "${setting}".`);
  }
  return Number(setting);
}

// Some shells export HOST as the machine's name, which must not expose the inbox to the network.
export function readHost(): string {
  const host = readSetting('DEV_HOST') ?? LOOPBACK_ADDRESS;
  if (host === '0.0.0.0' || host.includes(':')) {
    throw new LaunchError(
      `DEV_HOST must be the IPv4 address or the name that devices connect to, received "${host}".`,
    );
  }
  return host;
}

export function readDataDirectory(): string {
  return path.resolve(PROJECT_DIRECTORY, readSetting('DEV_DATA_DIRECTORY') ?? DATA_DIRECTORY);
}
