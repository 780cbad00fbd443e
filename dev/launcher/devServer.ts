import {createHash} from 'node:crypto';
import path from 'node:path';
import {createServer, type Server} from '../../server/src/app';
import {loadConfig, type Config} from '../../server/src/config';
import {createDependencies} from '../../server/src/dependencies';
import {CERTIFICATE_FILE_NAMES, loadOrCreateCertificate, type DevCertificate} from './certificate';
import {startMailInbox} from './mailInbox';
import {OffsetClock} from './OffsetClock';
import {getCertificateDirectory} from './paths';
import {registerPreviewApi} from './previewApi';
import {LOOPBACK_ADDRESS, readSetting} from './settings';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  /** Holds the certificate and uploaded photos. */
  dataDirectory: string;
}

export interface DevServer extends Server {
  config: Config;
  certificate: DevCertificate;
}

/** Creates the real server with a local certificate, a local SMTP inbox and the preview's routes. */
export async function createDevServer({
  databaseUrl,
  host,
  port,
  dataDirectory,
}: DevServerOptions): Promise<DevServer> {
  const publicHost = host === LOOPBACK_ADDRESS ? 'localhost' : host;
  const certificateDirectory = getCertificateDirectory(dataDirectory);
  const certificate = await loadOrCreateCertificate(certificateDirectory, publicHost);
  const inbox = await startMailInbox();
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `https://${publicHost}:${port}`,
    HOST: host,
    PORT: String(port),
    TLS_CERT_FILE: path.join(certificateDirectory, CERTIFICATE_FILE_NAMES.cert),
    TLS_KEY_FILE: path.join(certificateDirectory, CERTIFICATE_FILE_NAMES.key),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Nowish <hello@nowish.test>',
    OPERATOR_NAME: 'the Nowish team',
    // Private to this checkout and constant across starts, so that sessions survive a restart.
    SECRET_KEY: createHash('sha256').update(certificate.key).digest('hex'),
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    LOG_LEVEL: readSetting('LOG_LEVEL') ?? 'warn',
  });
  const clock = new OffsetClock();
  const server = await createServer({...createDependencies(config), clock});
  await registerPreviewApi(server.app, inbox, clock);
  return {
    ...server,
    config,
    certificate,
    async close() {
      await server.close();
      await inbox.close();
    },
  };
}
