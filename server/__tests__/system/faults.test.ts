import {randomUUID} from 'node:crypto';
import {rename, rm, writeFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints, SECOND_MS} from '@nowish/contract';
import {runWithClient} from '../../../dev/launcher/databaseUrl';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, fetchMetricValue, waitUntil} from '../support';
import {APPLICATION_NAME, createCluster, type Cluster} from './Cluster';
import {expectRecoveryWithoutLoss} from './invariants';
import {Workload} from './Workload';

const OUTAGE_DURATION_MS = 10 * SECOND_MS;
const MAX_LARGE_MESSAGE_COUNT = 4000;
const LARGE_MESSAGE_BATCH_SIZE = 50;

let cluster: Cluster;
let workload: Workload;

beforeAll(async () => {
  cluster = await createCluster();
  await Promise.all([cluster.startProcess(0), cluster.startProcess(1)]);
});

beforeEach(async () => {
  await cluster.server.database.deleteFrom('plans').execute();
  cluster.server.clock.setTime(Date.now());
  workload = new Workload(cluster);
  await workload.start();
  await workload.waitForProgress();
});

afterEach(() => workload.close());

afterAll(() => cluster.close());

function getOperationsWithStatus(expectedStatus: number | string) {
  const attempts = workload.attempts.filter(({status}) => status === expectedStatus);
  return [...new Set(attempts.map(attempt => attempt.operation))];
}

function fetchHealthStatuses(path: string) {
  return Promise.all(
    cluster.processes.map(
      async ({instance}) => (await instance.guest.sendRequest('GET', path)).status,
    ),
  );
}

/** Resolves when `operation` has failed with 503 and chat has carried on meanwhile. */
async function waitForPartialOutage(operation: string) {
  await waitUntil(() => getOperationsWithStatus(503).includes(operation));
  const messageCount = workload.messages.length;
  await waitUntil(() => workload.messages.length > messageCount + 30);
}

it('survives SIGKILL of each process, with the other serving alone', async () => {
  for (const index of [0, 1]) {
    await cluster.processes[index].stopProcess('SIGKILL');
    await workload.waitForProgress();
    await cluster.startProcess(index);
  }

  await expectRecoveryWithoutLoss(workload);
  expect(getOperationsWithStatus('disconnected')).not.toEqual([]);
});

it('completes a rolling restart with exit status 0 and no 503', async () => {
  for (const index of [0, 1]) {
    expect(await cluster.processes[index].stopProcess('SIGTERM')).toBe(0);
    await cluster.startProcess(index);
  }

  await expectRecoveryWithoutLoss(workload);
  expect(getOperationsWithStatus(503)).toEqual([]);
});

it('recovers when its database connections are terminated repeatedly', async () => {
  await runWithClient(cluster.server.environment.DATABASE_URL, async client => {
    for (let round = 0; round < 10; round++) {
      await client.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
      await sleep(300);
    }
  });

  await expectRecoveryWithoutLoss(workload);
  for (const {output} of cluster.processes) expect(output.stdout).toContain('57P01');
});

describe.each(['reset', 'silent'] as const)('with connections %s', mode => {
  it('returns 503 while the database is unreachable for 10 seconds, and recovers', async () => {
    cluster.databaseProxy.setMode(mode);
    const [liveStatuses, readyStatuses] = await Promise.all([
      fetchHealthStatuses('/health/live'),
      fetchHealthStatuses('/health/ready'),
      sleep(OUTAGE_DURATION_MS),
    ]);
    const failedOperations = getOperationsWithStatus(503);
    cluster.databaseProxy.setMode('forward');

    expect({liveStatuses, readyStatuses}).toEqual({
      liveStatuses: [200, 200],
      readyStatuses: [503, 503],
    });
    expect(failedOperations).toContain('POST /auth/start');
    await expectRecoveryWithoutLoss(workload);
    expect(await fetchHealthStatuses('/health/ready')).toEqual([200, 200]);
  });

  it('returns 503 for sign-in codes only while SMTP is down, and recovers', async () => {
    cluster.smtpProxy.setMode(mode);
    await waitForPartialOutage('POST /auth/start');
    cluster.smtpProxy.setMode('forward');

    await expectRecoveryWithoutLoss(workload);
    expect(getOperationsWithStatus(503)).toEqual(['POST /auth/start']);
  });
});

it('returns 503 for uploads only while the media directory is unwritable, and recovers', async () => {
  const directory = cluster.server.environment.MEDIA_DIRECTORY;
  // Permissions do not restrict root, so a regular file takes the place of the directory.
  await cluster.runWhileSuspended(async () => {
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
  });
  await waitForPartialOutage('POST /media');
  await cluster.runWhileSuspended(async () => {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  });

  await expectRecoveryWithoutLoss(workload);
  expect(getOperationsWithStatus(503)).toEqual(['POST /media']);
});

it('disconnects a client that stops reading, and no other', async () => {
  const [{instance}] = cluster.processes;
  async function connectAttendee() {
    const user = await createTestUser(instance);
    await user.fetchBody(endpoints.joinPlan, {params: {planId: workload.chatPlan.id}});
    return connectRecorder(user);
  }
  const stalledRecorder = await connectAttendee();
  await stalledRecorder.emitEvent('join_room', {planId: workload.chatPlan.id});
  const webSocket = stalledRecorder.socket.io.engine.transport.ws;
  const countOverflows = () => fetchMetricValue(instance, 'nowish_socket_overflows_total');

  webSocket.pause();
  // 12 kB each. The kernel's buffers fill first, and their size depends on the host.
  const padding = '👨‍👩‍👧‍👦'.repeat(470);
  for (
    let count = 0;
    count < MAX_LARGE_MESSAGE_COUNT && !(await countOverflows());
    count += LARGE_MESSAGE_BATCH_SIZE
  ) {
    const sender = await connectAttendee();
    const sendText = () => sender.sendText(workload.chatPlan, randomUUID() + padding);
    workload.messages.push(
      ...(await Promise.all(Array.from({length: LARGE_MESSAGE_BATCH_SIZE}, sendText))),
    );
  }
  webSocket.resume();

  await stalledRecorder.waitForDisconnect();
  await expectRecoveryWithoutLoss(workload);
  expect([...getOperationsWithStatus(503), ...getOperationsWithStatus('disconnected')]).toEqual([]);
});
