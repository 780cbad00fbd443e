import {once} from 'node:events';
import {mkdtemp} from 'node:fs/promises';
import path from 'node:path';
import {ServerConnection} from '../../dev/api/ServerConnection';
import {readCertificate, type DevCertificate} from '../../dev/launcher/certificate';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  runWithClient,
} from '../../dev/launcher/databaseUrl';
import {getCertificateDirectory} from '../../dev/launcher/paths';
import {readDataDirectory} from '../../dev/launcher/settings';
import {forkScript} from './forkScript';

export class TestServer extends ServerConnection {
  constructor(
    url: string,
    readonly certificate: DevCertificate,
    readonly databaseUrl: string,
  ) {
    super(url, certificate.ca);
  }

  /** An open app adopts the new time with its next response. The clock is reset after each test. */
  advanceClock(durationMs: number) {
    return this.setClockOffset(this.clock.offsetMs + durationMs);
  }

  /** Returns the ISO timestamp `offsetMs` after the server's current time. */
  getTimestamp(offsetMs = 0) {
    return new Date(this.clock.now().getTime() + offsetMs).toISOString();
  }

  async queryDatabase(text: string, values: unknown[] = []) {
    return (await runWithClient(this.databaseUrl, client => client.query(text, values))).rows;
  }
}

async function connectToServer(url: string, dataDirectory: string, databaseUrl: string) {
  const certificate = await readCertificate(getCertificateDirectory(dataDirectory));
  if (!certificate) throw new Error(`${dataDirectory} has no certificate for ${url}`);
  return new TestServer(new URL(url).origin, certificate, databaseUrl);
}

/** Runs `callback` with the server at E2E_URL, or else with a new server and database. */
export async function runWithServer(callback: (server: TestServer) => Promise<void>) {
  const {E2E_URL, E2E_TEMPLATE_NAME, E2E_RUN_DIRECTORY, E2E_PREVIEW_DIRECTORY} = process.env;
  if (E2E_URL)
    return callback(await connectToServer(E2E_URL, readDataDirectory(), getDatabaseUrl()));

  const dataDirectory = await mkdtemp(path.join(E2E_RUN_DIRECTORY!, 'server-'));
  const databaseUrl = await createTemporaryDatabase('nowish_e2e', E2E_TEMPLATE_NAME);
  const {child, exitCode} = forkScript('runServer.ts', [
    databaseUrl,
    dataDirectory,
    E2E_PREVIEW_DIRECTORY!,
  ]);
  try {
    const [url] = await Promise.race([once(child, 'message'), exitCode.then(() => [])]);
    if (!url) throw new Error(`runServer.ts exited with code ${await exitCode}`);
    await callback(await connectToServer(url, dataDirectory, databaseUrl));
  } finally {
    child.kill();
    await exitCode;
    await dropDatabase(databaseUrl);
  }
}
