import type {EventEmitter} from 'node:events';
import type {Language} from '@nowish/contract';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Database} from './db/database';
import type {RateLimiter} from './http/rateLimiter';
import type {JobQueue} from './jobs/jobQueue';
import type {Mailer} from './mail/mailer';
import type {Metrics} from './metrics';
import type {MediaStore} from './modules/media/mediaStore';

export interface ServerDependencies {
  config: Config;
  /** The pool under `database`, for libraries that take a node-postgres client. */
  pool: pg.Pool;
  database: Database;
  /** Emits `publish` after each transaction of `database` that may have published an event. */
  publications: EventEmitter<{publish: []}>;
  mailer: Mailer;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  jobQueue: JobQueue;
  rateLimiter: RateLimiter;
  metrics: Metrics;
}

/** One request, socket event or job run. `now` is read from the clock once, at its start. */
export interface OperationContext extends ServerContext {
  now: Date;
}

export interface PublicRequestContext extends OperationContext {
  language: Language;
}

export interface RequestContext extends PublicRequestContext {
  userId: string;
  sessionId: string;
}

export function createOperationContext(context: ServerContext): OperationContext {
  return {...context, now: context.clock.now()};
}
