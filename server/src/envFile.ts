import {readFileSync} from 'node:fs';
import {parse} from 'dotenv';

/** Reads a `.env` file. Node's own parser drops a setting after a BOM or a line of spaces. */
export function readEnvFile(filePath: string): Record<string, string> {
  const bytes = readFileSync(filePath);
  try {
    return parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (cause) {
    throw new Error(`${filePath} is not valid UTF-8. Save it as UTF-8.`, {cause});
  }
}
