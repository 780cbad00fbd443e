import {X509Certificate} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {Server} from 'node:https';
import {SECOND_MS} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {isKeyPairMatching, type TlsKeyPair} from '../config';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Serves a replaced certificate to new connections, and leaves open ones alone. It polls, because
 * file system events miss the symbolic link swaps of Certbot and of Kubernetes secrets.
 */
export function registerCertificateRenewal(app: FastifyInstance): void {
  const {config, logger, metrics} = app.serverContext;
  let activeKeyPair: TlsKeyPair;

  function setActiveKeyPair(keyPair: TlsKeyPair): void {
    activeKeyPair = keyPair;
    metrics.certificateExpiry.set(
      Date.parse(new X509Certificate(keyPair.cert).validTo) / SECOND_MS,
    );
  }

  async function reloadKeyPair(): Promise<void> {
    const cert = await readFile(config.tlsFilePaths.cert, 'utf8');
    if (cert === activeKeyPair.cert) return;
    const keyPair = {cert, key: await readFile(config.tlsFilePaths.key, 'utf8')};
    // The two files are not replaced at the same instant.
    if (!isKeyPairMatching(keyPair))
      return logger.warn('TLS_KEY_FILE does not match TLS_CERT_FILE');
    (app.server as Server).setSecureContext(keyPair);
    setActiveKeyPair(keyPair);
    logger.info('Certificate reloaded');
  }

  setActiveKeyPair(config.tls);
  const interval = setInterval(() => {
    reloadKeyPair().catch((error: unknown) =>
      logger.warn({err: error}, 'Certificate reload failed'),
    );
  }, POLL_INTERVAL_MS).unref();
  app.addHook('onClose', (_app, done) => {
    clearInterval(interval);
    done();
  });
}
