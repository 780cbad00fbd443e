import {EventEmitter} from 'node:events';
import {systemClock} from './clock';
import type {Config} from './config';
import type {ServerDependencies} from './context';
import {createDatabase} from './db/database';
import {createServerPool} from './db/pool';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/mailer';
import {createMediaStore} from './modules/media/mediaStore';

/** Builds the production dependencies. None of them connects before its first use. */
export function createDependencies(config: Config): ServerDependencies {
  const pool = createServerPool(config);
  const publications = new EventEmitter<{publish: []}>();
  return {
    config,
    pool,
    database: createDatabase(pool, () => publications.emit('publish')),
    publications,
    mailer: createSmtpMailer(config),
    mediaStore: createMediaStore(config.mediaDirectory),
    clock: systemClock,
    logger: createLogger(config.logLevel),
  };
}
