import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MINUTE_MS} from '@nowish/contract';
import {Agent} from 'undici';
import {
  CERTIFICATE_FILE_NAMES,
  loadOrCreateCertificate,
  type DevCertificate,
} from '../../../dev/launcher/certificate';
import {dropDatabase} from '../../../dev/launcher/databaseUrl';
import {startMailInbox, type MailInbox} from '../../../dev/launcher/mailInbox';
import {createServer, type Server} from '../../src/app';
import {loadConfig} from '../../src/config';
import type {Database} from '../../src/db/database';
import {createDependencies} from '../../src/dependencies';
import {createLogger} from '../../src/logger';
import {TestClient} from './TestClient';
import {TestClock} from './TestClock';
import {createTestDatabase} from './testDatabase';

// Includes loading the place index on a slow machine.
const START_TIMEOUT_MS = 5 * MINUTE_MS;
// Keeps every Jest worker within PostgreSQL's default of 100 connections.
const POOL_SIZE = 5;

interface InstanceOptions {
  /** Overrides environment variables. */
  environment?: Record<string, string>;
  /** Without workers, a job runs only when the test calls `runJob`. */
  hasWorkers?: boolean;
}

interface TestServerOptions extends InstanceOptions {
  /** Loads the bundled city and place index, which takes many seconds, once per run. */
  hasPlaceIndex?: boolean;
}

/** What the instances of one deployment share. */
interface Deployment {
  environment: Record<string, string>;
  certificate: DevCertificate;
  inbox: MailInbox;
  clock: TestClock;
}

export interface TestServer extends Deployment, Omit<Server, 'start'> {
  url: string;
  database: Database;
  /** Trusts the server's certificate. */
  dispatcher: Agent;
  /** A client without a session. */
  guest: TestClient;
  logLines: string[];
}

/** Starts a further instance on the database, media directory, inbox and clock of `deployment`. */
export async function startTestInstance(
  deployment: Deployment,
  options: InstanceOptions = {},
): Promise<TestServer> {
  const {certificate, inbox, clock} = deployment;
  const environment = {...deployment.environment, ...options.environment};
  const config = loadConfig(environment);
  const logLines: string[] = [];
  const logger = createLogger(config.logLevel, {
    write(line) {
      logLines.push(line);
      if (line.includes('Unhandled error')) process.stderr.write(line);
    },
  });
  const {app, context, start, close} = await createServer({
    ...createDependencies(config),
    clock,
    logger,
  });
  await (options.hasWorkers ? start() : app.listen({host: config.host, port: config.port}));
  const dispatcher = new Agent({connect: {ca: certificate.ca}});
  let closePromise: Promise<void> | undefined;
  const server = {
    environment,
    certificate,
    inbox,
    clock,
    app,
    context,
    dispatcher,
    logLines,
    url: `https://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    database: context.database,
    close: () => (closePromise ??= close().then(() => dispatcher.close())),
  } as TestServer;
  server.guest = new TestClient(server);
  return server;
}

/** Starts the real server on a database, a certificate and an SMTP inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTestDatabase(options);
  const directory = await mkdtemp(path.join(tmpdir(), 'nowish-test-'));
  const certificate = await loadOrCreateCertificate(directory, 'localhost');
  const inbox = await startMailInbox();
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    PUBLIC_URL: 'https://nowish.test',
    TLS_CERT_FILE: path.join(directory, CERTIFICATE_FILE_NAMES.cert),
    TLS_KEY_FILE: path.join(directory, CERTIFICATE_FILE_NAMES.key),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Nowish <hello@nowish.test>',
    SECRET_KEY: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
  };
  const instance = await startTestInstance(
    {environment, certificate, inbox, clock: new TestClock()},
    options,
  );
  return {
    ...instance,
    async close() {
      await instance.close();
      await Promise.all([
        inbox.close(),
        dropDatabase(databaseUrl),
        rm(directory, {recursive: true, force: true}),
      ]);
    },
  };
}

/** Starts a server before the tests of the current scope and closes it after them. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  }, START_TIMEOUT_MS);
  afterAll(() => server.close?.());
  return server;
}
