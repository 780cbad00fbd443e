import PgBoss from 'pg-boss';
import {createOperationContext} from '../../src/context';
import {jobs} from '../../src/jobs';
import type {TestServer} from './testServer';

/** Runs a sweep once, or every queued task of that name, at the time of the test clock. */
export async function runJob({context}: TestServer, jobName: string) {
  const job = jobs.find(({name}) => name === jobName);
  if (!job) throw new Error(`jobName must be one of ${jobs.map(({name}) => name).join(', ')}`);
  if (job.cron) return job.run(createOperationContext(context), {});

  const boss = new PgBoss({db: {executeSql: (text, values) => context.pool.query(text, values)}});
  for (;;) {
    const [task] = await boss.fetch<object>(jobName);
    if (!task) return;
    await job.run(createOperationContext(context), task.data);
    await boss.complete(jobName, task.id);
  }
}

/** Returns the state and payload of every task that was enqueued for `jobName`. */
export async function findTasks({context}: TestServer, jobName: string) {
  const query = 'select state, data as payload from pgboss.job where name = $1';
  return (await context.pool.query(query, [jobName])).rows;
}
