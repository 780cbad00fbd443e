import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
/** Generated files. Git ignores this directory. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

export function getCertificateDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'certificate');
}
