import {sql} from 'kysely';
import {runTransaction} from '../../src/db/transaction';
import {createJobQueue, installJobQueues, type Job} from '../../src/jobs/jobQueue';
import {processInBatches} from '../../src/jobs/processInBatches';
import {findTasks, setUpTestServer, waitUntil} from '../support';

const server = setUpTestServer();

it('repeats the transaction that PostgreSQL aborts to resolve a deadlock', async () => {
  let attemptCount = 0;
  const acquireLocks = (firstKey: number, secondKey: number) =>
    runTransaction(server.database, async transaction => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(transaction);
      attemptCount++;
      await waitUntil(() => attemptCount >= 2);
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(transaction);
    });

  await Promise.all([acquireLocks(1, 2), acquireLocks(2, 1)]);

  expect(attemptCount).toBe(3);
});

it.each([
  ['a literal', sql.lit(1)],
  ['a parameter', sql.val(1)],
])('rolls back a first statement with %s, although BEGIN is deferred', async (_name, value) => {
  await sql`create table if not exists rolled_back (id integer)`.execute(server.database);

  await expect(
    runTransaction(server.database, async transaction => {
      await sql`insert into rolled_back values (${value})`.execute(transaction);
      throw new Error('Rollback');
    }),
  ).rejects.toThrow('Rollback');

  expect((await sql`select id from rolled_back`.execute(server.database)).rows).toEqual([]);
});

it('processes a backlog of several batches', async () => {
  await sql`create table backlog as select generate_series(1, 2500) as id`.execute(server.database);

  await processInBatches(
    server.database,
    batchSize => sql`delete from backlog where id in (select id from backlog limit ${batchSize})`,
  );

  expect((await sql`select id from backlog`.execute(server.database)).rows).toEqual([]);
});

it('runs a committed task once on two workers, retries a failed one and drops a rolled-back one', async () => {
  const {context, database} = server;
  const attemptedIds: string[] = [];
  const job: Job<{id: string}> = {
    name: 'record-attempt',
    async run(_context, {id}) {
      const isFirstAttempt = !attemptedIds.includes(id);
      attemptedIds.push(id);
      if (id === 'failing' && isFirstAttempt) throw new Error('Rejected ava@example.com');
    },
  };
  await installJobQueues(context.pool, [job]);
  await Promise.allSettled(
    ['committed', 'failing', 'rolledBack'].map(id =>
      runTransaction(database, async transaction => {
        await context.jobQueue.enqueue(transaction, job, {id});
        if (id === 'rolledBack') throw new Error('Rollback');
      }),
    ),
  );
  const queues = [createJobQueue(context), createJobQueue(context)];

  await Promise.all(queues.map(queue => queue.startWorkers(context, [job])));
  await waitUntil(() => attemptedIds.length >= 3).finally(() =>
    Promise.all(queues.map(queue => queue.stopWorkers())),
  );

  expect(attemptedIds.sort()).toEqual(['committed', 'failing', 'failing']);
  expect(server.logLines.join()).not.toContain('ava@example.com');
});

it('hands the rest of a batch to another instance on shutdown', async () => {
  const {context, database} = server;
  const [stoppingQueue, nextQueue] = [createJobQueue(context), createJobQueue(context)];
  const completedIds: number[] = [];
  let shutdown: Promise<void> | undefined;
  const job: Job<{id: number}> = {
    name: 'stop-during-batch',
    async run(_context, {id}) {
      shutdown ??= stoppingQueue.stopWorkers();
      completedIds.push(id);
    },
  };
  await installJobQueues(context.pool, [job]);
  await runTransaction(database, async transaction => {
    for (const id of [1, 2, 3]) await context.jobQueue.enqueue(transaction, job, {id});
  });

  await stoppingQueue.startWorkers(context, [job]);
  await waitUntil(() => completedIds.length > 0);
  await shutdown;
  expect(completedIds).toHaveLength(1);

  await nextQueue.startWorkers(context, [job]);
  await waitUntil(() => completedIds.length >= 3).finally(() => nextQueue.stopWorkers());
  expect(completedIds.sort()).toEqual([1, 2, 3]);
});

it('retries a task whose failure could not be recorded during an outage', async () => {
  const {context, database} = server;
  const queue = createJobQueue(context);
  let attemptCount = 0;
  const job: Job = {
    name: 'fail-during-outage',
    async run() {
      if (++attemptCount > 1) return;
      const error = new Error('Connection terminated');
      jest.spyOn(context.pool, 'query').mockRejectedValueOnce(error);
      throw error;
    },
  };
  await installJobQueues(context.pool, [job]);
  await runTransaction(database, transaction => queue.enqueue(transaction, job, {}));

  await queue.startWorkers(context, [job]);
  await waitUntil(async () => {
    const [task] = await findTasks(server, job.name);
    return task.state === 'completed';
  }).finally(() => queue.stopWorkers());

  expect(attemptCount).toBe(2);
});
