import {SECOND_MS} from '@nowish/contract';
import {CompiledQuery} from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import {
  createOperationContext,
  type OperationContext,
  type ServerContext,
  type ServerDependencies,
} from '../context';
import type {Transaction} from '../db/database';

const STOP_TIMEOUT_MS = 10 * SECOND_MS;
const TASK_BATCH_SIZE = 50;
const TASK_POLLING_INTERVAL_SECONDS = 0.5;
const SWEEP_POLLING_INTERVAL_SECONDS = 5;
const TASK_QUEUE_OPTIONS = {
  retryLimit: 12,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 120,
};
// At most one run waits in the queue, and the next scheduled run is the retry.
const SWEEP_QUEUE_OPTIONS = {policy: 'short', retryLimit: 0} as const;

/**
 * A job with `cron` is a sweep, which processes the rows that are due at `context.now`. A job
 * without it is a task, which a transaction enqueues with ids as its payload. `run` must be
 * idempotent and safe beside another run, because a crash or a timeout repeats it.
 */
export interface Job<Payload extends object = object> {
  name: string;
  cron?: string;
  run(context: OperationContext, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** The task becomes visible to workers when `transaction` commits. */
  enqueue<Payload extends object>(
    transaction: Transaction,
    job: Job<Payload>,
    payload: Payload,
  ): Promise<void>;
  startWorkers(context: ServerContext, jobs: readonly Job[]): Promise<void>;
  stopWorkers(): Promise<void>;
}

function createBossDatabase(pool: pg.Pool): PgBoss.Db {
  return {executeSql: (text, values) => pool.query(text, values)};
}

/** Creates or upgrades the pg-boss schema, with one queue per job and one schedule per sweep. */
export async function installJobQueues(pool: pg.Pool, jobs: readonly Job[]): Promise<void> {
  const boss = new PgBoss({db: createBossDatabase(pool), supervise: false, schedule: false});
  await boss.start();
  for (const {name, cron} of jobs) {
    await boss.createQueue(name, {name, ...(cron ? SWEEP_QUEUE_OPTIONS : TASK_QUEUE_OPTIONS)});
    if (cron) await boss.schedule(name, cron);
  }
  await boss.stop({graceful: false});
}

export function createJobQueue({pool, logger}: ServerDependencies): JobQueue {
  const logError = (error: unknown): void => logger.error({err: error}, 'Job queue error');
  // A pg-boss 10 worker does not await the statement that completes or fails a job, so a rejection
  // would end the process. It accepts an undefined result, and the job is retried once it expires.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    pool.query(text, values).catch(logError) as Promise<pg.QueryResult>;
  const boss = new PgBoss({db: {executeSql}, migrate: false}).on('error', logError);

  let isStopping = false;

  /** Rejects during an outage, because pg-boss completes every task of a batch that resolves. */
  function failTask({name, id}: PgBoss.Job): Promise<void> {
    return boss.fail(name, id, {}, {db: createBossDatabase(pool)});
  }

  /** Settles each task separately, so that a failure or a timeout does not repeat its whole batch. */
  async function runTask(context: ServerContext, job: Job, task: PgBoss.Job): Promise<void> {
    try {
      await job.run(createOperationContext(context), task.data);
      context.metrics.jobRunCount.inc({queue: job.name, result: 'completed'});
      await boss.complete(job.name, task.id);
    } catch (error) {
      // The error is not stored with the job, because its message may quote user data.
      logger.error({err: error, job: job.name}, 'Job failed');
      context.metrics.jobRunCount.inc({queue: job.name, result: 'failed'});
      await failTask(task);
    }
  }

  async function startWorker(context: ServerContext, job: Job): Promise<void> {
    const options = job.cron
      ? {pollingIntervalSeconds: SWEEP_POLLING_INTERVAL_SECONDS}
      : {pollingIntervalSeconds: TASK_POLLING_INTERVAL_SECONDS, batchSize: TASK_BATCH_SIZE};
    await boss.work<object>(job.name, options, async batch => {
      for (const task of batch) {
        // Failing a task during shutdown returns it to the queue, for another instance.
        await (isStopping ? failTask(task) : runTask(context, job, task));
      }
    });
  }

  return {
    async enqueue(transaction, job, payload) {
      const jobId = await boss.send(job.name, payload, {
        db: {
          executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
        },
      });
      if (jobId === null) throw new Error(`Queue ${job.name} does not exist; run migrate`);
    },
    async startWorkers(context, jobs) {
      await boss.start();
      for (const job of jobs) await startWorker(context, job);
    },
    stopWorkers() {
      isStopping = true;
      return boss.stop({timeout: STOP_TIMEOUT_MS});
    },
  };
}
